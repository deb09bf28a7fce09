import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { LicencesScreen } from './LicencesScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = {
    Settings: {
        path: 'settings',
        title: words.settings.title,
        section: 'station',
        screen: SettingsScreen,
        menu: { icon: 'settings-outline', tone: 'neutral' },
        standalone: true,
    },
    Licences: {
        path: 'settings/licences',
        title: words.settings.licences.title,
        section: 'station',
        screen: LicencesScreen,
        standalone: true,
    },
} satisfies Partial<RouteTable>;

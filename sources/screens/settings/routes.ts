import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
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
} satisfies Partial<RouteTable>;

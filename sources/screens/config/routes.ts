import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { ConfigScreen } from './ConfigScreen';
import { HistoryScreen } from './HistoryScreen';
import { ProfilesScreen } from './profiles/ProfilesScreen';

const labels = words.config;

export const configRoutes = {
    Config: {
        path: 'config',
        title: labels.title,
        section: 'station',
        screen: ConfigScreen,
        menu: { icon: 'options-outline', tone: 'brand' },
    },
    ConfigProfiles: {
        path: 'config/profiles',
        title: labels.profiles.title,
        section: 'station',
        screen: ProfilesScreen,
    },
    ConfigHistory: {
        path: 'config/history',
        title: labels.history.screenTitle,
        section: 'station',
        screen: HistoryScreen,
    },
} satisfies Partial<RouteTable>;

import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { DashboardScreen } from './DashboardScreen';

export const dashboardRoutes = {
    Dashboard: {
        path: '',
        title: words.dashboard.title,
        section: 'overview',
        screen: DashboardScreen,
        menu: { icon: 'speedometer-outline', tone: 'brand' },
    },
} satisfies Partial<RouteTable>;

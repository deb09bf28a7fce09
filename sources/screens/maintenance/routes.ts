import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { MaintenanceScreen } from './MaintenanceScreen';

export const maintenanceRoutes = {
    Maintenance: {
        path: 'maintenance',
        title: words.maintenance.title,
        section: 'station',
        screen: MaintenanceScreen,
        menu: { icon: 'construct-outline', tone: 'warning' },
    },
} satisfies Partial<RouteTable>;

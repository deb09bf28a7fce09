import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { HealthScreen } from './HealthScreen';

export const healthRoutes = {
    Health: {
        path: 'health',
        title: words.instruments.health.title,
        section: 'overview',
        screen: HealthScreen,
        menu: { icon: 'heart-outline', tone: 'good' },
    },
} satisfies Partial<RouteTable>;

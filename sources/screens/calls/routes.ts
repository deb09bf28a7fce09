import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { CallsScreen } from './CallsScreen';

export const callRoutes = {
    Calls: {
        path: 'calls',
        title: words.calls.title,
        section: 'activity',
        screen: CallsScreen,
        menu: { icon: 'call-outline', tone: 'good' },
    },
} satisfies Partial<RouteTable>;

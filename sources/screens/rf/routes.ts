import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { RfScreen } from './RfScreen';

export const rfRoutes = {
    Rf: {
        path: 'rf',
        title: words.instruments.rf.title,
        section: 'overview',
        screen: RfScreen,
        menu: { icon: 'pulse-outline', tone: 'teal' },
    },
} satisfies Partial<RouteTable>;

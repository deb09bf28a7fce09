import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { WhitelistScreen } from './WhitelistScreen';

export const whitelistRoutes = {
    Whitelist: {
        path: 'whitelist',
        title: words.whitelist.title,
        section: 'radios',
        screen: WhitelistScreen,
        menu: { icon: 'shield-checkmark-outline', tone: 'good' },
    },
} satisfies Partial<RouteTable>;

import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { RadioScreen } from './detail/RadioScreen';
import { RadiosScreen } from './RadiosScreen';

export const radioRoutes = {
    Radios: {
        path: 'radios',
        title: words.radios.title,
        section: 'radios',
        screen: RadiosScreen,
        menu: { icon: 'radio-outline', tone: 'info' },
    },
    Radio: { path: 'radios/:issi', title: words.radios.detail.title, section: 'radios', screen: RadioScreen },
} satisfies Partial<RouteTable>;

import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { IntegrationScreen } from './IntegrationScreen';
import { IntegrationsScreen } from './IntegrationsScreen';

export const integrationRoutes = {
    Integrations: {
        path: 'integrations',
        title: words.integrations.title,
        section: 'station',
        screen: IntegrationsScreen,
        menu: { icon: 'extension-puzzle-outline', tone: 'teal' },
    },
    Integration: {
        path: 'integrations/:kind',
        title: words.integrations.detailTitle,
        section: 'station',
        screen: IntegrationScreen,
    },
} satisfies Partial<RouteTable>;

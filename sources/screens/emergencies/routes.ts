import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { EmergenciesScreen } from './EmergenciesScreen';

function useAttentionCount(): number {
    return useLive(useConnection().incidents.attention, ({ length }) => length);
}

export const emergencyRoutes = {
    Emergencies: {
        path: 'emergencies',
        title: words.emergencies.title,
        section: 'overview',
        screen: EmergenciesScreen,
        menu: { icon: 'warning-outline', tone: 'danger', useBadge: useAttentionCount },
    },
} satisfies Partial<RouteTable>;

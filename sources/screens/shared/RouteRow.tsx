import { useContext, type ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import type { RouteName } from '@/hooks/routeParams';
import { useGo, type Destination } from '@/hooks/useGo';
import { RouteBadge } from '@/screens/frame/RouteBadge';
import { RoutesContext } from '@/screens/frame/routeTable';

/** A row that opens one of the menu's screens, with its icon and badge. */
export function RouteRow({ name }: { name: RouteName }): ReactNode {
    const go = useGo();
    const route = useContext(RoutesContext).find((candidate) => candidate.name === name);
    if (!route?.menu) return null;

    const { icon, tone, useBadge } = route.menu;
    const badge = useBadge && <RouteBadge useBadge={useBadge} />;
    return (
        <PanelRow
            title={route.title}
            icon={icon}
            tone={tone}
            value={badge}
            onPress={() => go.to(...([name] as Destination))}
        />
    );
}

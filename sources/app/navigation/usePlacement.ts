import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { usePaneLayout } from '@/components/usePaneLayout';
import { useBackButton } from '@/dialogs/useBackButton';
import { isTopLevel, SECTION_ROOTS } from '@/hooks/routeParams';
import { ConnectionContext } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import type { Placement } from '@/screens/frame/placement';
import type { Route } from '@/screens/frame/routeTable';

/** A screen that a link opened has nothing beneath it, so its way back leads to its section. */
export function usePlacement({ name, title, section, menu }: Route, routeKey: string, isFocused: boolean): Placement {
    const navigation = useNavigation();
    const go = useGo();
    const hasStation = useContext(ConnectionContext) !== null;
    const { hasSidebar } = usePaneLayout();
    const isBottom = useNavigationState((state) => state.routes[0]?.key === routeKey);

    const isInMenu = isTopLevel(name) || (hasStation && hasSidebar && menu !== undefined);
    const parent = hasStation && !isInMenu ? SECTION_ROOTS[section] : 'Dashboard';
    useBackButton(() => go.startAt(parent), isFocused && isBottom && name !== parent);

    return useMemo(() => {
        if (!isBottom) return { title, goBack: () => navigation.goBack() };
        return { title, goBack: isInMenu ? null : () => go.startAt(parent) };
    }, [title, isBottom, isInMenu, navigation, go, parent]);
}

import { useIsFocused } from '@react-navigation/native';
import { memo, useContext, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { TabDock } from '@/app/shell/TabDock';
import { BlankSlate } from '@/components/BlankSlate';
import { Column } from '@/components/Flex';
import { usePaneLayout } from '@/components/usePaneLayout';
import { isTopLevel } from '@/hooks/routeParams';
import { ConnectionContext } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { VisibleContext } from '@/hooks/useIsVisible';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { PlacementContext } from '@/screens/frame/placement';
import type { Route } from '@/screens/frame/routeTable';
import { WelcomeScreen } from '@/screens/stations/WelcomeScreen';
import { words } from '@/text';
import { usePlacement } from './usePlacement';

interface RouteHostProps {
    route: Route;
    routeKey: string;
    params: object | undefined;
}

function Crashed(): ReactNode {
    const go = useGo();
    const { title, body, action } = words.shell.crashed;
    return (
        <BlankSlate
            icon="bug-outline"
            tone="danger"
            title={title}
            body={body}
            action={{ label: action, onPress: () => go.startAt('Dashboard') }}
        />
    );
}

export const RouteHost = memo(function RouteHost({ route, routeKey, params }: RouteHostProps) {
    const connection = useContext(ConnectionContext);
    const isFocused = useIsFocused();
    const inForeground = useLive(useRuntime().inForeground);
    const placement = usePlacement(route, routeKey, isFocused);
    const { hasSidebar } = usePaneLayout();
    if (!connection && !route.standalone) return <WelcomeScreen />;

    // Nothing typed or chosen for one station, or one radio, may carry over to another.
    const subject = JSON.stringify([route.standalone ? null : connection?.id, params]);
    return (
        <VisibleContext value={isFocused && inForeground}>
            <PlacementContext value={placement}>
                <Column role="main" grow>
                    <ErrorBoundary key={subject} FallbackComponent={Crashed}>
                        <route.screen {...params} />
                    </ErrorBoundary>
                </Column>
                {!hasSidebar && isTopLevel(route.name) && <TabDock current={route.section} />}
            </PlacementContext>
        </VisibleContext>
    );
});

import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useContext, type ReactNode } from 'react';
import { StationSidebar } from '@/app/shell/StationSidebar';
import { usePaneLayout } from '@/components/usePaneLayout';
import { isTopLevel, type RouteParams } from '@/hooks/routeParams';
import { ConnectionContext } from '@/hooks/useConnection';
import type { DrawerParams } from './linking';
import { RouteHost } from './RouteHost';
import { ROUTES } from './routes';

const Drawer = createDrawerNavigator<DrawerParams>();
const Stack = createNativeStackNavigator<RouteParams>();

/** A link to another radio or integration opens a screen of its own, over whatever is typed on this one. */
const subjectOf = ({ params }: { params?: object }): string | undefined => params && JSON.stringify(params);

function ScreenStack(): ReactNode {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            {ROUTES.map((route) => (
                <Stack.Screen
                    key={route.name}
                    name={route.name}
                    getId={subjectOf}
                    options={{ animation: isTopLevel(route.name) ? 'none' : 'default' }}
                >
                    {({ route: { key, params } }) => <RouteHost route={route} routeKey={key} params={params} />}
                </Stack.Screen>
            ))}
        </Stack.Navigator>
    );
}

/** One stack serves phone and tablet, so resizing keeps the screen. The drawer is only ever the tablet's sidebar. */
export const ConsoleNavigator = memo(function ConsoleNavigator() {
    const { hasSidebar, sidebarWidth } = usePaneLayout();
    const showsSidebar = useContext(ConnectionContext) !== null && hasSidebar;
    return (
        <Drawer.Navigator
            drawerContent={() => showsSidebar && <StationSidebar />}
            screenOptions={{
                headerShown: false,
                drawerType: 'permanent',
                drawerStyle: showsSidebar ? { width: sidebarWidth } : { width: 0, borderRightWidth: 0 },
            }}
        >
            <Drawer.Screen name="Console" component={ScreenStack} />
        </Drawer.Navigator>
    );
});

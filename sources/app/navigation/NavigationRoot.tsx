import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { useRuntime } from '@/hooks/useRuntime';
import { RoutesContext } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { actionToOpen, linking, type DrawerParams } from './linking';
import { ROUTES } from './routes';

const DOCUMENT_TITLE = { formatter: (): string => words.common.appName };

export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
    const { alerts } = useRuntime();
    const { theme } = useUnistyles();
    const navigation = useNavigationContainerRef<DrawerParams>();
    const [isReady, setIsReady] = useState(false);

    const navigationTheme = useMemo(() => {
        const { page, divider, text } = theme.colors;
        const colors = { ...DefaultTheme.colors, background: page, card: page, border: divider, text };
        return { ...DefaultTheme, dark: theme.isDark, colors };
    }, [theme]);

    useEffect(() => {
        if (!isReady) return;
        return alerts.onOpened((path) => {
            const action = actionToOpen(path);
            if (action) navigation.dispatch(action);
        });
    }, [alerts, navigation, isReady]);

    return (
        <NavigationContainer
            ref={navigation}
            linking={linking}
            theme={navigationTheme}
            documentTitle={DOCUMENT_TITLE}
            onReady={() => setIsReady(true)}
        >
            <RoutesContext value={ROUTES}>{children}</RoutesContext>
        </NavigationContainer>
    );
}

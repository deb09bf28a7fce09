import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { isTopLevel, type RouteName, type RouteParams } from './routeParams';

export type Destination = {
    [Name in RouteName]: RouteParams[Name] extends undefined ? [name: Name] : [name: Name, params: RouteParams[Name]];
}[RouteName];

export interface Go {
    to(...destination: Destination): void;
    /** Makes the screen the only one in the stack. */
    startAt(name: RouteName): void;
}

/** Works from screens, sheets, banners and the sidebar alike. */
export function useGo(): Go {
    const navigation = useContext(NavigationContainerRefContext);
    return useMemo(() => {
        const startAt = (name: RouteName): void => navigation?.dispatch(CommonActions.reset({ routes: [{ name }] }));
        return {
            startAt,
            to(...[name, params]) {
                if (!isTopLevel(name)) navigation?.dispatch(CommonActions.navigate(name, params, { pop: true }));
                else if (navigation?.getCurrentRoute()?.name !== name) startAt(name);
            },
        };
    }, [navigation]);
}

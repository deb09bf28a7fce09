import {
    getActionFromState,
    getStateFromPath,
    type LinkingOptions,
    type NavigationAction,
    type NavigatorScreenParams,
} from '@react-navigation/native';
import type { RouteParams } from '@/hooks/routeParams';
import { ROUTES } from './routes';

export type DrawerParams = { Console: NavigatorScreenParams<RouteParams> };

const config = { screens: { Console: { screens: Object.fromEntries(ROUTES.map(({ name, path }) => [name, path])) } } };

/** A query would become props of the screen, and a link may only navigate. */
function stateAt(path: string): ReturnType<typeof getStateFromPath> {
    return getStateFromPath<DrawerParams>(path.replace(/\?.*/, ''), config);
}

export const linking: LinkingOptions<DrawerParams> = { prefixes: ['tetrode://'], config, getStateFromPath: stateAt };

export function actionToOpen(path: string): NavigationAction | undefined {
    const state = stateAt(path);
    return state && getActionFromState(state);
}

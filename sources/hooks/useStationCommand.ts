import { useAction, type Action } from './useAction';
import { useIsOnline } from './useIsOnline';

export interface StationCommand<Args extends unknown[]> extends Action<Args> {
    /** True while the link is down: commands are never queued. */
    disabled: boolean;
}

export function useStationCommand<Args extends unknown[]>(
    perform: (...args: Args) => Promise<unknown>,
): StationCommand<Args> {
    return { ...useAction(perform), disabled: !useIsOnline() };
}

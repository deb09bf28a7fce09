import { identity, noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useIsVisible } from './useIsVisible';

interface Source<State> {
    getState(): State;
    subscribe(listener: () => void): () => void;
}

const ignoreChanges = (): (() => void) => noop;

/** Follows a store, or one stable value picked from it, while the screen is visible. */
export function useLive<State>(store: Source<State>): State;
export function useLive<State, Value>(store: Source<State>, select: (state: State) => Value): Value;
export function useLive<State>(store: Source<State>, select: (state: State) => unknown = identity): unknown {
    return useSyncExternalStore(useIsVisible() ? store.subscribe : ignoreChanges, () => select(store.getState()));
}

import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Readable } from '@/storage/readable';

/** iOS is `inactive` while it launches, and under a system prompt or Control Centre, where the app still runs. */
const isForeground = (state: AppStateStatus): boolean => state === 'active' || state === 'inactive';

export function followAppState(): Readable<boolean> {
    const inForeground = createStore(() => isForeground(AppState.currentState));
    AppState.addEventListener('change', (state) => inForeground.setState(isForeground(state)));
    return inForeground;
}

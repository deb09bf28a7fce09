import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Readable } from '@/storage/readable';

/** iOS is `inactive` under a system prompt or Control Centre, where the app still runs. */
export function followAppState(): Readable<boolean> {
    const inForeground = createStore(() => AppState.currentState !== 'background');
    AppState.addEventListener('change', (state) => inForeground.setState(state !== 'background'));
    return inForeground;
}

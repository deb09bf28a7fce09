import { createStore } from 'zustand/vanilla';
import type { CallFace } from '@/glance/callFace';
import type { WatchNotice } from '@/glance/services';
import type { Summary } from '@/glance/summary';

interface Surfaces {
    summary: Summary | null;
    call: CallFace | null;
    watching: WatchNotice | null;
    warning: WatchNotice | null;
    stopWatching?(): Promise<void>;
}

/** What a phone would be showing outside the app. */
export const surfaces = createStore<Surfaces>(() => ({ summary: null, call: null, watching: null, warning: null }));

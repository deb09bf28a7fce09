import { createStore } from 'zustand/vanilla';
import type { Readable } from '@/storage/readable';

export interface MapStore<Key, Value> extends Readable<ReadonlyMap<Key, Value>> {
    /** The change is made on a copy, so readers can compare by identity. */
    edit(change: (map: Map<Key, Value>) => void): void;
}

export function createMapStore<Key, Value>(): MapStore<Key, Value> {
    const { setState, ...readable } = createStore<ReadonlyMap<Key, Value>>(() => new Map());
    return {
        ...readable,
        edit(change) {
            const copy = new Map(readable.getState());
            change(copy);
            setState(copy, true);
        },
    };
}

import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore } from '@/storage/stores';

/** IndexedDB, because a full history is larger than localStorage allows. */
export function createBrowserStore(database: string): KeyValueStore {
    const store = createStore(database, 'values');
    return {
        get: async (key) => (await get<string>(key, store)) ?? null,
        set: (key, value) => set(key, value, store),
        remove: (key) => del(key, store),
        keys: () => keys<string>(store),
    };
}

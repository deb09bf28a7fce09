import type { KeyValueStore } from './stores';

/** Storage that ends with its last reference, which is how the demo leaves nothing behind. */
export function createMemoryStore(): KeyValueStore {
    const values = new Map<string, string>();
    return {
        get: async (key) => values.get(key) ?? null,
        set: async (key, value) => void values.set(key, value),
        remove: async (key) => void values.delete(key),
        keys: async () => [...values.keys()],
    };
}

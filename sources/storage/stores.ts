/** The keychain. Keys hold only letters, digits and `._-`. */
export interface SecretStore {
    get(key: string): Promise<string | null>;
    set(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
}

/** Android saves a larger value, but can never read it back. */
export const MAX_VALUE_BYTES = 2_000_000;

/** Ordinary device storage. */
export interface KeyValueStore extends SecretStore {
    keys(): Promise<readonly string[]>;
}

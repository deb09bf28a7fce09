/** The keychain. Keys hold only letters, digits and `._-`. */
export interface SecretStore {
    get(key: string): Promise<string | null>;
    set(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
}

/** Ordinary device storage. One value must stay under 2 MB, which is Android's row limit. */
export interface KeyValueStore extends SecretStore {
    keys(): Promise<readonly string[]>;
}

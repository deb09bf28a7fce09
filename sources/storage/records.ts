import { noop } from 'es-toolkit';
import { estimateSize } from './estimateSize';
import { decodeRecord, encodeRecord, type RecordFormat } from './recordFormat';
import { createSerialQueue } from './serialQueue';
import { StorageError, type Report, type StorageFault } from './storageError';
import { MAX_VALUE_BYTES, type KeyValueStore } from './stores';

/** A folder of versioned, schema-checked records. Calls take effect in the order they were made. */
export interface Records {
    /** Gives null for a record that is absent, damaged or from a newer version. */
    read<Value>(name: string, format: RecordFormat<Value>): Promise<Value | null>;
    /** Rejects with a `StorageError`, which has already been reported to the operator. */
    write<Value>(name: string, format: RecordFormat<Value>, value: Value): Promise<void>;
    remove(name: string): Promise<void>;
    /** The records in this folder and below it, without those that were set aside. */
    names(): Promise<string[]>;
    folder(name: string): Records;
    /** About how many characters are stored in this folder and below it. */
    size(): Promise<number>;
    /** Removes everything in this folder and below it. */
    clear(): Promise<void>;
    /** Makes this handle and its subfolders drop later changes, so that none can outlive a deletion. */
    close(): void;
}

const SET_ASIDE = '~damaged-';

const fitsInRow = (text: string): boolean =>
    text.length * 3 <= MAX_VALUE_BYTES || new TextEncoder().encode(text).length <= MAX_VALUE_BYTES;

export function openRecords(store: KeyValueStore, report: Report = noop): Records {
    const inTurn = createSerialQueue();
    const safeToReplace = new Set<string>();

    function run<Result>(fault: StorageFault, key: string, work: () => Promise<Result>): Promise<Result> {
        return inTurn(work).catch((cause: unknown) => {
            const error = cause instanceof StorageError ? cause : new StorageError(fault, key, cause);
            report(error);
            throw error;
        });
    }

    async function load<Value>(key: string, format: RecordFormat<Value>): Promise<Value | null> {
        const text = await store.get(key);
        const decoded = text === null ? null : decodeRecord(format, text);
        if (decoded?.state === 'newer') {
            report(new StorageError('newer', key));
            return null;
        }
        if (text !== null && decoded?.state === 'damaged') {
            await store.set(`${key}${SET_ASIDE}${Date.now()}`, text);
            await store.remove(key);
            report(new StorageError('damaged', key));
        }
        safeToReplace.add(key);
        return decoded?.state === 'good' ? decoded.value : null;
    }

    async function save<Value>(key: string, format: RecordFormat<Value>, text: string): Promise<void> {
        if (!safeToReplace.has(key)) await load(key, format);
        if (!safeToReplace.has(key)) throw new StorageError('newer', key);
        if (!fitsInRow(text)) throw new StorageError('notSaved', key);
        await store.set(key, text);
    }

    function openFolder(prefix: string, isParentClosed: () => boolean): Records {
        let closed = false;
        const isClosed = (): boolean => closed || isParentClosed();
        const keys = async (): Promise<string[]> => (await store.keys()).filter((key) => key.startsWith(prefix));
        const change = async (key: string, work: () => Promise<void>): Promise<void> =>
            isClosed() ? undefined : run('notSaved', key, work);

        return {
            read: (name, format) => run('unreadable', prefix + name, () => load(prefix + name, format)),
            write(name, format, value) {
                const text = encodeRecord(format, value);
                return change(prefix + name, () => save(prefix + name, format, text));
            },
            remove: (name) => change(prefix + name, () => store.remove(prefix + name)),
            async names() {
                const all = await run('unreadable', prefix, keys);
                return all.filter((key) => !key.includes(SET_ASIDE)).map((key) => key.slice(prefix.length));
            },
            folder: (name) => openFolder(`${prefix}${name}/`, isClosed),
            size: () => run('unreadable', prefix, async () => estimateSize(store, await keys())),
            clear: () =>
                change(prefix, async () => {
                    for (const key of await keys()) await store.remove(key);
                }),
            close() {
                closed = true;
            },
        };
    }

    return openFolder('', () => false);
}

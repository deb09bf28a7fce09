import { noop } from 'es-toolkit';
import type { RecordFormat } from '@/storage/recordFormat';
import type { Records } from '@/storage/records';
import { createSaveRetry } from '@/storage/saveRetry';

/** Numbered records that each stand alone. No record lists them, so no two writes depend on each other. */
export interface ChunkFiles<Entry> {
    /** Highest first. */
    numbers(): Promise<number[]>;
    /** Gives null for a chunk that cannot be used, which has been reported to the operator. */
    read(number: number): Promise<readonly Entry[] | null>;
    /** A write that fails is tried again with the next one. */
    write(number: number, entries: readonly Entry[]): void;
    remove(number: number): void;
    /** Resolves once every write so far has been saved. */
    saved(): Promise<void>;
    clear(): Promise<void>;
}

export function openChunkFiles<Entry>(
    records: Records,
    format: RecordFormat<readonly Entry[]>,
    lifetime: AbortSignal,
): ChunkFiles<Entry> {
    const unsaved = new Map<number, readonly Entry[]>();
    let saving: Promise<void> | null = null;

    async function saveAll(): Promise<void> {
        try {
            for (const [number, entries] of unsaved) {
                await records.write(String(number), format, entries);
                if (unsaved.get(number) === entries) unsaved.delete(number);
            }
        } finally {
            saving = null;
        }
    }

    const saved = async (): Promise<void> => (unsaved.size > 0 ? (saving ??= saveAll()) : undefined);

    const save = (): void => void saved().catch(retry);
    const retry = createSaveRetry(save, lifetime);

    lifetime.addEventListener('abort', () => {
        for (const [number, entries] of unsaved) records.write(String(number), format, entries).catch(noop);
    });

    return {
        saved,
        async numbers() {
            const names = await records.names().catch(() => []);
            return names
                .map(Number)
                .filter(Number.isInteger)
                .sort((a, b) => b - a);
        },
        read: async (number) => unsaved.get(number) ?? records.read(String(number), format).catch(() => null),
        write(number, entries) {
            // Moved to the end, where a save under way will come to it again.
            unsaved.delete(number);
            unsaved.set(number, entries);
            save();
        },
        remove(number) {
            unsaved.delete(number);
            records.remove(String(number)).catch(noop);
        },
        clear() {
            unsaved.clear();
            return records.clear();
        },
    };
}

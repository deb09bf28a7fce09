import { difference, noop } from 'es-toolkit';
import { z } from 'zod';
import { CONFIG_SYNTAXES, type ConfigDocument } from '@/station/model/config';
import { keepValue } from '@/storage/keptValue';
import type { Readable } from '@/storage/readable';
import type { Records } from '@/storage/records';
import { StorageError } from '@/storage/storageError';
import { withoutSecrets } from './document/secrets';

const entrySchema = z.object({ id: z.string(), label: z.string(), savedAt: z.number() });
export type ShelfEntry = z.infer<typeof entrySchema>;
type Entries = readonly ShelfEntry[];

/** Configs kept on the phone, newest first, with every secret masked. */
export interface Shelf {
    entries: Readable<Entries>;
    ready: Promise<void>;
    open(id: string): Promise<ConfigDocument>;
    /** `keep` picks the earlier entries that stay. */
    add(label: string, config: ConfigDocument, keep: (earlier: Entries) => Entries): Promise<void>;
    rearrange(change: (entries: Entries) => Entries): Promise<void>;
}

const INDEX = { version: 1, schema: z.array(entrySchema).readonly() };
const BODY = { version: 1, schema: z.object({ syntax: z.enum(CONFIG_SYNTAXES), text: z.string() }) };

/** Each text is a record of its own, written before the index names it and removed after the index has let it go. */
export function openShelf(records: Records, newId: () => string): Shelf {
    const index = keepValue(records, 'index', INDEX, []);
    const idsOf = (entries: Entries): string[] => entries.map(({ id }) => id);

    async function rearrange(change: (entries: Entries) => Entries): Promise<void> {
        let dropped: string[] = [];
        await index.update((entries) => {
            const next = change(entries);
            dropped = difference(idsOf(entries), idsOf(next));
            return next;
        });
        for (const id of dropped) await records.remove(id).catch(noop);
    }

    return {
        entries: index,
        ready: index.ready,
        rearrange,
        async open(id) {
            const config = await records.read(id, BODY);
            if (!config) throw new StorageError('unreadable', id);
            return config;
        },
        async add(label, config, keep) {
            const id = newId();
            await records.write(id, BODY, withoutSecrets(config));
            await rearrange((earlier) => [{ id, label, savedAt: Date.now() }, ...keep(earlier)]);
        },
    };
}

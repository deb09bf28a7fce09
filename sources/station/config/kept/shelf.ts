import { difference, noop, orderBy } from 'es-toolkit';
import { z } from 'zod';
import { CONFIG_SYNTAXES, type ConfigDocument } from '@/station/model/config';
import { keepValue } from '@/storage/keptValue';
import type { Readable } from '@/storage/readable';
import type { Records } from '@/storage/records';
import { StorageError } from '@/storage/storageError';
import { withoutSecrets } from '../document/secrets';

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
const BODY = { version: 1, schema: entrySchema.extend({ syntax: z.enum(CONFIG_SYNTAXES), text: z.string() }) };
const INDEX_NAME = 'index';

const idsOf = (entries: Entries): string[] => entries.map(({ id }) => id);

/** Each config is a record that stands on its own. The index only spares reading them all, and can be rebuilt. */
export function openShelf(records: Records, newId: () => string): Shelf {
    const index = keepValue(records, INDEX_NAME, INDEX, []);

    /** Mends an index that was damaged, or that the app was stopped before saving. */
    async function reconcile(): Promise<void> {
        const stored = difference(await records.names(), [INDEX_NAME]);
        const found: ShelfEntry[] = [];
        for (const id of difference(stored, idsOf(index.getState()))) {
            const body = await records.read(id, BODY);
            if (body) found.push(entrySchema.parse(body));
        }
        await index.update((entries) => {
            const listed = entries.filter(({ id }) => stored.includes(id));
            const unlisted = found.filter(({ id }) => !idsOf(entries).includes(id));
            const isRight = unlisted.length === 0 && listed.length === entries.length;
            return isRight ? entries : orderBy([...unlisted, ...listed], ['savedAt'], ['desc']);
        });
    }
    const ready = index.ready.then(reconcile).catch(noop);

    async function rearrange(change: (entries: Entries) => Entries): Promise<void> {
        await ready;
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
        ready,
        rearrange,
        async open(id) {
            const body = await records.read(id, BODY);
            if (!body) throw new StorageError('unreadable', id);
            return { syntax: body.syntax, text: body.text };
        },
        async add(label, config, keep) {
            await ready;
            const entry = { id: newId(), label, savedAt: Date.now() };
            await records.write(entry.id, BODY, { ...entry, ...withoutSecrets(config) });
            await rearrange((earlier) => [entry, ...keep(earlier)]);
        },
    };
}

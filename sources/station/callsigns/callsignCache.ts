import { noop, throttle } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Batcher } from '@/station/live/batcher';
import type { Callsign, CallsignSource } from '@/station/model/callsign';
import type { Issi } from '@/station/model/identity';
import { isOnline, onOnline, type Link } from '@/station/model/link';
import type { Readable } from '@/storage/readable';
import type { Records } from '@/storage/records';

export interface CallsignCache extends Readable<ReadonlyMap<Issi, Callsign>> {
    /** Looks the ISSI up unless a recent answer, or a recent failure, stands. Never rejects or alerts. */
    want(issi: Issi): void;
}

interface CacheSetup {
    source: CallsignSource;
    records: Records;
    link: Link;
    batch: Batcher;
    lifetime: AbortSignal;
}

const HOUR_MS = 3_600_000;
const ANSWER_STANDS_MS = 30 * 24 * HOUR_MS;
const FAILURE_STANDS_MS = HOUR_MS;
const SAVE_EVERY_MS = 5000;
/** Keeps the record far below Android's row limit. */
const MAX_KEPT = 10_000;

const entrySchema = z.object({
    issi: z.int(),
    listed: z.object({ callsign: z.string(), flag: z.string().nullable() }).nullable(),
    askAgainAt: z.number(),
});
type Entry = z.infer<typeof entrySchema>;
const FORMAT = { version: 1, schema: z.array(entrySchema) };

export function createCallsignCache({ source, records, link, batch, lifetime }: CacheSetup): CallsignCache {
    const { setState, ...readable } = createStore<ReadonlyMap<Issi, Callsign>>(() => new Map());
    const entries = new Map<Issi, Entry>();
    const asking = new Set<Issi>();
    const postponed = new Set<Issi>();
    let loaded = false;

    const save = throttle(
        () => void records.write('callsigns', FORMAT, [...entries.values()].slice(-MAX_KEPT)).catch(noop),
        SAVE_EVERY_MS,
    );

    function publish(): void {
        setState(new Map([...entries.values()].flatMap(({ issi, listed }) => (listed ? [[issi, listed]] : []))), true);
    }

    function publishAndSave(): void {
        publish();
        save();
    }

    function remember(issi: Issi, listed: Callsign | null, standsMs: number): void {
        entries.delete(issi);
        entries.set(issi, { issi, listed, askAgainAt: Date.now() + standsMs });
        batch(publishAndSave);
    }

    async function lookUp(issi: Issi): Promise<void> {
        asking.add(issi);
        try {
            remember(issi, await source.lookup(issi), ANSWER_STANDS_MS);
        } catch {
            // A lost link says nothing about the directory, so it does not cost the hour.
            if (isOnline(link)) remember(issi, entries.get(issi)?.listed ?? null, FAILURE_STANDS_MS);
            else postponed.add(issi);
        }
        asking.delete(issi);
    }

    function want(issi: Issi): void {
        if (asking.has(issi) || Date.now() < (entries.get(issi)?.askAgainAt ?? 0)) return;
        if (loaded && isOnline(link)) void lookUp(issi);
        else postponed.add(issi);
    }

    function catchUp(): void {
        const issis = [...postponed];
        postponed.clear();
        issis.forEach(want);
    }

    onOnline(link, catchUp);
    lifetime.addEventListener('abort', () => {
        save.flush();
        save.cancel();
    });
    void records
        .read('callsigns', FORMAT)
        .catch(() => null)
        .then((kept) => {
            for (const entry of kept ?? []) entries.set(entry.issi, entry);
            loaded = true;
            publish();
            catchUp();
        });

    return { ...readable, want };
}

import { attemptAsync, sumBy } from 'es-toolkit';
import type { z } from 'zod';
import type { StationCore } from '@/station/core';
import type { Occurrence } from '@/station/model/traffic';
import type { Records } from '@/storage/records';
import { createSerialQueue } from '@/storage/serialQueue';
import { openArchive, RECENT_CHUNKS, type Archive } from './archive';
import type { Bookmarks } from './bookmarks';
import { openChunkFiles } from './chunkFiles';
import { keepClearedTraces, KEPT_TRACES } from './clearedTraces';
import { reconcile } from './reconcile';

export type End = 'append' | 'prepend';

interface HistorySetup<Entry> {
    records: Records;
    name: string;
    schema: z.ZodType<Entry>;
    capacity: number;
    bookmarks: Bookmarks;
    /** What a later report of the same entry adds to the kept one. */
    news(kept: Entry, later: Entry): Partial<Entry>;
}

/** An archive that is fed both by live events and by the station's own log, and holds each entry once. */
export interface History<Entry> extends Archive<Entry> {
    note(live: Entry): Promise<void>;
    /** Adds what is missing from a stretch of the log, oldest first, and gives that. `unseen` was never on the device. */
    merge(log: readonly Entry[], end?: End, unseen?: ReadonlySet<Entry>): Promise<Entry[]>;
}

/** Entries are kept in order of arrival, so a log's oldest may lie a little deeper than the log is long. */
const OUT_OF_ORDER = 100;

/** Gives the same entry where nothing differs, so that nothing is saved or drawn again. */
function patched<Entry>(entry: Entry, patch: Partial<Entry>): Entry {
    const differs = (Object.keys(patch) as (keyof Entry)[]).some((field) => patch[field] !== entry[field]);
    return differs ? { ...entry, ...patch } : entry;
}

export function keepHistory<Entry extends Occurrence>(
    { batch, driver, lifetime }: StationCore,
    { records, name, schema, capacity, bookmarks, news }: HistorySetup<Entry>,
): History<Entry> {
    const files = openChunkFiles<Entry>(records.folder(name), { version: 1, schema: schema.array() }, lifetime);
    const archive = openArchive(files, capacity, batch);
    const cleared = keepClearedTraces(records.folder('cleared'), name);
    const inTurn = createSerialQueue();
    void inTurn(() => Promise.all([archive.opened, bookmarks.ready]));
    /** The ids of those known only from the log since the last snapshot. A second read may date them better. */
    const justDated = new Set<string>();
    driver.events.on('snapshot', () => justDated.clear());

    function confirmed(kept: Entry, logged: Entry): Entry {
        const { at, isRoughlyDated } = justDated.has(kept.id) ? logged : kept;
        const times = { at, isRoughlyDated, stationTime: logged.stationTime };
        return patched(kept, { ...news(kept, logged), ...times, isFromLog: true });
    }

    /** Oldest first. The archive must be held. */
    async function atLeastLatest(count: number): Promise<Entry[]> {
        await archive.loadUntil(({ chunks }) => sumBy(chunks, (chunk) => chunk.length) >= count);
        return archive.current().chunks.flat().reverse();
    }

    async function note(live: Entry): Promise<void> {
        const recent = archive.current().chunks.slice(0, RECENT_CHUNKS);
        if (!recent.some((chunk) => chunk.some(({ id }) => id === live.id))) return archive.append([live]);
        archive.revise((kept) => (kept.id === live.id ? patched(kept, news(kept, live)) : kept));
    }

    async function merge(log: readonly Entry[], end: End, unseen?: ReadonlySet<Entry>): Promise<Entry[]> {
        const release = archive.hold();
        const overlap = end === 'append' ? log.length + OUT_OF_ORDER : Infinity;
        const latest = await atLeastLatest(overlap);

        const { twins, missing } = reconcile(latest, log);
        archive.revise((kept) => {
            const logged = twins.get(kept);
            return logged ? confirmed(kept, logged) : kept;
        });
        const clearedAt = bookmarks.getState().clearedAt ?? -Infinity;
        const untraced = await cleared.sift(missing, overlap - latest.length);
        const added = untraced.filter((entry) => entry.at > clearedAt || unseen?.has(entry));
        archive[end](added);
        for (const { id } of added) justDated.add(id);
        release();
        return added;
    }

    async function clear(): Promise<void> {
        const release = archive.hold();
        const latest = await atLeastLatest(KEPT_TRACES).finally(release);
        const [failure] = await attemptAsync(() => cleared.add(latest));
        await archive.clear();
        // A full disk has room for the traces only now.
        if (failure) await cleared.add(latest);
    }

    return {
        ...archive,
        clear: () => inTurn(clear),
        note: (live) => inTurn(() => note(live)),
        merge: (log, end = 'append', unseen) => inTurn(() => merge(log, end, unseen)),
    };
}

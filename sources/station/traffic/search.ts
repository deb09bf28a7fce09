import { joinStops } from '@/station/model/events';
import type { Occurrence } from '@/station/model/traffic';
import type { Archive, Loaded } from './archive';

export interface Searchable<Entry> extends Pick<Archive<Entry>, 'getState' | 'hold' | 'loadUntil'> {
    subscribe(listener: () => void): () => void;
}

export interface Found<Entry> {
    /** Newest first. */
    entries: readonly Entry[];
    /** `searching` while older entries must still be read, and `more` when there may be more than were wanted. */
    extent: 'searching' | 'more' | 'all';
}

/** One filter over some archives. It reads only as far back as it must, and looks at each chunk once. */
export interface Search<Entry> {
    /** The first `wanted` matches in memory. The result keeps its identity until it differs. */
    find(wanted: number): Found<Entry>;
    /** Reads from the device until `find` has them all. The archives must be held meanwhile. */
    load(wanted: number, signal: AbortSignal): Promise<void>;
    subscribe(listener: () => void): () => void;
}

export function createSearch<Entry extends Occurrence>(
    archives: readonly Searchable<Entry>[],
    matches: (entry: Entry) => boolean = () => true,
): Search<Entry> {
    const byChunk = new WeakMap<readonly Entry[], Entry[]>();
    let last: Found<Entry> = { entries: [], extent: 'searching' };

    function matchesIn({ chunks }: Loaded<Entry>, wanted: number): Entry[] {
        const found: Entry[] = [];
        for (const chunk of chunks) {
            if (found.length > wanted) break;
            const inChunk = byChunk.get(chunk) ?? chunk.filter(matches);
            byChunk.set(chunk, inChunk);
            found.push(...inChunk);
        }
        return found;
    }

    return {
        find(wanted) {
            const inMemory = archives.map((archive) => archive.getState());
            const found = inMemory.flatMap((loaded) => matchesIn(loaded, wanted));
            const isSearching = inMemory.some(
                (loaded) => !loaded.isWhole && matchesIn(loaded, wanted).length <= wanted,
            );
            const extent = isSearching ? 'searching' : found.length > wanted ? 'more' : 'all';
            const entries = found.sort((a, b) => b.at - a.at).slice(0, wanted);
            const isSame =
                entries.length === last.entries.length && entries.every((entry, i) => entry === last.entries[i]);
            if (!isSame || extent !== last.extent) last = { entries: isSame ? last.entries : entries, extent };
            return last;
        },
        async load(wanted, signal) {
            const isEnough = (loaded: Loaded<Entry>): boolean =>
                signal.aborted || matchesIn(loaded, wanted).length > wanted;
            await Promise.all(archives.map((archive) => archive.loadUntil(isEnough)));
        },
        subscribe: (listener) => joinStops(archives.map((archive) => archive.subscribe(listener))),
    };
}

export function holdAll(archives: readonly Pick<Archive<unknown>, 'hold'>[]): () => void {
    return joinStops(archives.map((archive) => archive.hold()));
}

/** Every match on the device, newest first. */
export async function findAll<Entry extends Occurrence>(
    archives: readonly Searchable<Entry>[],
    matches?: (entry: Entry) => boolean,
): Promise<readonly Entry[]> {
    const release = holdAll(archives);
    await Promise.all(archives.map((archive) => archive.loadUntil(() => false)));
    const { entries } = createSearch(archives, matches).find(Infinity);
    release();
    return entries;
}

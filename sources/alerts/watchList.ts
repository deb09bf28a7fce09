import { union, without } from 'es-toolkit';
import { z } from 'zod';
import type { Issi } from '@/station/model/identity';
import { keepValue } from '@/storage/keptValue';
import type { Readable } from '@/storage/readable';
import type { Records } from '@/storage/records';

/** The radios of one station that the operator has starred. */
export interface WatchList extends Readable<Issi[]> {
    set(issi: Issi, isWatched: boolean): Promise<void>;
}

export function keepWatchList(records: Records): WatchList {
    const kept = keepValue<Issi[]>(records, 'watchList', { version: 1, schema: z.array(z.int()) }, []);
    return {
        ...kept,
        set: (issi, isWatched) => kept.update((issis) => (isWatched ? union(issis, [issi]) : without(issis, issi))),
    };
}

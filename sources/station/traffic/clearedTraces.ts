import { takeRight } from 'es-toolkit';
import { NIL, v5 as digest } from 'uuid';
import type { Occurrence } from '@/station/model/traffic';
import type { Records } from '@/storage/records';
import { keptTrace } from './formats';
import { reconcile, type Trace } from './reconcile';

export const KEPT_TRACES = 1000;
const FORMAT = { version: 1, schema: keptTrace.array() };

/** Knows cleared entries when the station's log offers them again. Dates cannot, since a station's may be wrong. */
export interface ClearedTraces {
    add(oldestFirst: readonly Occurrence[]): Promise<void>;
    /** Leaves out those that are among the `depth` latest to be cleared. */
    sift<Entry extends Occurrence>(oldestFirst: Entry[], depth: number): Promise<Entry[]>;
}

/** A fingerprint can hold a message's text, which must not outlast a clear. */
function traceOf({ at, fingerprint, stationTime, isFromLog }: Occurrence): Trace {
    return { at, stationTime, isFromLog, fingerprint: digest(new TextEncoder().encode(fingerprint), NIL) };
}

export function keepClearedTraces(records: Records, name: string): ClearedTraces {
    const read = async (): Promise<Trace[]> => (await records.read(name, FORMAT).catch(() => null)) ?? [];

    return {
        async add(oldestFirst) {
            if (oldestFirst.length === 0) return;
            const added = takeRight(oldestFirst, KEPT_TRACES).map(traceOf);
            await records.write(name, FORMAT, takeRight([...(await read()), ...added], KEPT_TRACES));
        },
        async sift(oldestFirst, depth) {
            const traces = oldestFirst.length > 0 && depth > 0 ? takeRight(await read(), depth) : [];
            if (traces.length === 0) return oldestFirst;

            const log = oldestFirst.map((entry, place) => ({ ...traceOf(entry), entry, place }));
            const { twins, missing } = reconcile(traces, log);
            // When the traces ran out, what lies before the oldest was cleared too.
            const oldest = traces.at(-KEPT_TRACES);
            const edge = (oldest && twins.get(oldest)?.place) ?? -1;
            return missing.filter(({ place }) => place > edge).map(({ entry }) => entry);
        },
    };
}

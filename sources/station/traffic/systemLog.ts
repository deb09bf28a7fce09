import { createStore } from 'zustand/vanilla';
import type { Batcher } from '@/station/live/batcher';
import type { StationEvents } from '@/station/model/events';
import { LIMITS } from '@/station/model/limits';
import type { LogLine } from '@/station/model/traffic';
import type { Readable } from '@/storage/readable';

export interface SystemLog {
    /** Newest first. */
    lines: readonly LogLine[];
    /** How many have arrived in all, including those no longer kept. */
    arrived: number;
}

const KEPT_LINES = 2000;

const keyOf = ({ stamp, at, text }: LogLine): string => `${stamp ?? at} ${text}`;

function withinLimit(line: LogLine): LogLine {
    if (line.text.length <= LIMITS.logLineCharacters) return line;
    return { ...line, text: `${line.text.slice(0, LIMITS.logLineCharacters - 1)}…` };
}

export function followSystemLog(events: StationEvents, batch: Batcher): Readable<SystemLog> {
    const store = createStore<SystemLog>(() => ({ lines: [], arrived: 0 }));
    let oldestFirst: LogLine[] = [];
    let arrived = 0;

    function publish(): void {
        oldestFirst = oldestFirst.slice(-KEPT_LINES);
        store.setState({ lines: [...oldestFirst].reverse(), arrived });
    }

    events.on('log', ({ line }) => {
        oldestFirst.push(withinLimit(line));
        arrived += 1;
        batch(publish);
    });
    // A backlog can hold lines that were never sent live, so it replaces the stretch that it covers.
    events.on('backlog', ({ lines }) => {
        const backlog = lines.map(withinLimit);
        const keys = new Set(backlog.map(keyOf));
        const overlapFrom = oldestFirst.findIndex((line) => keys.has(keyOf(line)));
        const replaced = overlapFrom < 0 ? [] : oldestFirst.splice(overlapFrom);
        oldestFirst = oldestFirst.concat(backlog);
        arrived += backlog.length - replaced.length;
        publish();
    });

    return store;
}

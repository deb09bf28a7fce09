import { createStore } from 'zustand/vanilla';
import type { StationEvents } from '@/station/model/events';
import type { Issi } from '@/station/model/identity';
import type { Signal } from '@/station/model/radio';
import type { Readable } from '@/storage/readable';
import type { Batcher } from './batcher';

export interface Signals {
    latest(issi: Issi): Signal | undefined;
    /** Recent readings, oldest first, at most one a second. */
    trail(issi: Issi): readonly Signal[] | undefined;
}

const TRAIL_LENGTH = 120;

const secondOf = (signal: Signal): number => Math.floor(signal.at / 1000);

function extend(trail: readonly Signal[], signal: Signal): Signal[] {
    const last = trail.at(-1);
    if (last?.unit !== signal.unit) return [signal];
    return [...(secondOf(last) === secondOf(signal) ? trail.slice(0, -1) : trail.slice(1 - TRAIL_LENGTH)), signal];
}

/** Kept apart from the radios, so that a new reading redraws one value and not the list. */
export function createSignalStore(events: StationEvents, batch: Batcher): Readable<Signals> {
    const trails = new Map<Issi, readonly Signal[]>();
    const arrived = new Map<Issi, Signal | null>();
    const view = (): Signals => ({ latest: (issi) => trails.get(issi)?.at(-1), trail: (issi) => trails.get(issi) });
    const store = createStore(view);

    function publish(): void {
        for (const [issi, signal] of arrived) {
            if (signal) trails.set(issi, extend(trails.get(issi) ?? [], signal));
            else trails.delete(issi);
        }
        arrived.clear();
        store.setState(view(), true);
    }

    function note(issi: Issi, signal: Signal | null): void {
        arrived.set(issi, signal);
        batch(publish);
    }

    events.on('snapshot', ({ snapshot }) => {
        arrived.clear();
        for (const issi of trails.keys()) arrived.set(issi, null);
        for (const [issi, signal] of snapshot.signals) arrived.set(issi, signal);
        publish();
    });
    events.on('radio.signal', ({ issi, signal }) => note(issi, signal));
    events.on('radio.left', ({ issi }) => note(issi, null));
    return store;
}

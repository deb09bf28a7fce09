import { createStore } from 'zustand/vanilla';
import { followRadios } from '@/station/link/radioRoster';
import type { StationEvents } from '@/station/model/events';
import type { Issi } from '@/station/model/identity';
import type { Radio } from '@/station/model/radio';
import type { Readable } from '@/storage/readable';
import type { Batcher } from './batcher';

/** Null until the first snapshot, because "none" and "not known yet" must look different. */
export type RadioStore = Readable<ReadonlyMap<Issi, Radio> | null>;

export function createRadioStore(events: StationEvents, batch: Batcher): RadioStore {
    const store = createStore<ReadonlyMap<Issi, Radio> | null>(() => null);
    const roster = followRadios(events);
    const publish = (): void => store.setState(new Map(roster), true);

    events.on('snapshot', publish);
    events.on('radio', () => batch(publish));
    events.on('radio.left', () => batch(publish));
    return store;
}

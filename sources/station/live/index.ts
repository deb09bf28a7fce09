import { createStore } from 'zustand/vanilla';
import { supersedes } from '@/station/link/positions';
import type { Call } from '@/station/model/call';
import type { Capabilities } from '@/station/model/capabilities';
import type { StationDriver } from '@/station/model/driver';
import type { StationEvents } from '@/station/model/events';
import type { Gssi, Issi } from '@/station/model/identity';
import type { LinkStatus } from '@/station/model/link';
import type { Position, RegroupProgress } from '@/station/model/radio';
import type { StationStatus } from '@/station/model/status';
import type { Readable } from '@/storage/readable';
import type { Batcher } from './batcher';
import { createMapStore } from './mapStore';
import { createRadioStore, type RadioStore } from './radioStore';
import { createSignalStore, type Signals } from './signalStore';

/** What the station last reported, a store per concern. Only its events write to them. */
export interface Live {
    link: Readable<LinkStatus>;
    capabilities: Readable<Capabilities>;
    status: Readable<StationStatus>;
    radios: RadioStore;
    signals: Readable<Signals>;
    calls: Readable<ReadonlyMap<string, Call>>;
    /** Each radio's recent regroups, one per talkgroup. */
    regroups: Readable<ReadonlyMap<Issi, readonly RegroupProgress[]>>;
    /** Last known, so they outlive a snapshot and always show with their age. */
    positions: Readable<ReadonlyMap<Issi, Position>>;
    /** The names that the station has for talkgroups. */
    talkgroupNames: Readable<ReadonlyMap<Gssi, string>>;
}

const UNKNOWN_STATUS: StationStatus = {
    version: null,
    brew: null,
    health: null,
    carriers: [],
    fallback: null,
    isStandingBy: false,
};

function followStatus(events: StationEvents): Live['status'] {
    const store = createStore(() => UNKNOWN_STATUS);
    events.on('snapshot', ({ snapshot }) => store.setState(snapshot.status, true));
    events.on('status', ({ change }) => store.setState(change));
    return store;
}

function followCalls(events: StationEvents): Live['calls'] {
    const store = createMapStore<string, Call>();
    events.on('snapshot', ({ snapshot }) =>
        store.edit((calls) => {
            calls.clear();
            for (const call of snapshot.calls) calls.set(call.id, call);
        }),
    );
    events.on('call', ({ call }) => store.edit((calls) => calls.set(call.id, call)));
    events.on('call.ended', ({ id }) => store.edit((calls) => calls.delete(id)));
    return store;
}

function followRegroups(events: StationEvents): Live['regroups'] {
    const store = createMapStore<Issi, readonly RegroupProgress[]>();
    events.on('regroup', ({ progress }) =>
        store.edit((regroups) => {
            const others = regroups.get(progress.issi)?.filter((other) => other.talkgroup !== progress.talkgroup);
            regroups.set(progress.issi, [...(others ?? []), progress]);
        }),
    );
    events.on(
        'radio.left',
        ({ issi }) => store.getState().has(issi) && store.edit((regroups) => regroups.delete(issi)),
    );
    // An answer may have come and gone while the link was down.
    events.on('snapshot', () => store.edit((regroups) => regroups.clear()));
    return store;
}

function followPositions(events: StationEvents): Live['positions'] {
    const store = createMapStore<Issi, Position>();
    events.on('radio.position', ({ issi, position }) => {
        if (supersedes(position, store.getState().get(issi))) store.edit((positions) => positions.set(issi, position));
    });
    return store;
}

function followTalkgroupNames(events: StationEvents): Live['talkgroupNames'] {
    const store = createMapStore<Gssi, string>();
    events.on('snapshot', ({ snapshot }) =>
        store.edit((names) => snapshot.talkgroupNames.forEach((name, talkgroup) => names.set(talkgroup, name))),
    );
    events.on('talkgroup.named', ({ talkgroup, name }) => {
        if (store.getState().get(talkgroup) !== name) store.edit((names) => names.set(talkgroup, name));
    });
    return store;
}

export function createLive(driver: StationDriver, batch: Batcher): Live {
    const { events } = driver;
    const capabilities = createStore(() => driver.capabilities);
    events.on('snapshot', ({ snapshot }) => capabilities.setState(snapshot.capabilities, true));

    return {
        link: driver.link.status,
        capabilities,
        status: followStatus(events),
        radios: createRadioStore(events, batch),
        signals: createSignalStore(events, batch),
        calls: followCalls(events),
        regroups: followRegroups(events),
        positions: followPositions(events),
        talkgroupNames: followTalkgroupNames(events),
    };
}

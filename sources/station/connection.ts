import { QueryClient } from '@tanstack/react-query';
import { createCallsignCache } from './callsigns/callsignCache';
import { keepConfigs, type ConfigLibrary } from './config';
import type { StationCore } from './core';
import { keepIncidents, type Incidents } from './emergencies';
import { createLive } from './live';
import { createBatcher } from './live/batcher';
import { createRestarts, type Restarts } from './maintenance';
import type { CallsignSource } from './model/callsign';
import type { StationDriver } from './model/driver';
import { createMonitor, type Monitor } from './monitor';
import { keepOwnNames } from './ownNames';
import { keepTraffic, type Traffic } from './traffic';

/** Everything that belongs to one open station: its driver, stores, queries, history and timers. */
export interface Connection extends StationCore {
    /** New each time a station is opened. */
    id: string;
    incidents: Incidents;
    traffic: Traffic;
    monitor: Monitor;
    configs: ConfigLibrary;
    restarts: Restarts;
}

export interface ConnectionSetup extends Pick<
    StationCore,
    'stationId' | 'isDemo' | 'driver' | 'records' | 'keyring' | 'newId' | 'lifetime'
> {
    callsignSource: CallsignSource;
}

function createQueries(driver: StationDriver, lifetime: AbortSignal): QueryClient {
    // The link, not the phone's idea of being online, decides when the station can be asked.
    const queries = new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } });
    driver.events.on('snapshot', () => void queries.invalidateQueries({ refetchType: 'none' }));
    lifetime.addEventListener('abort', () => queries.clear());
    return queries;
}

/** The link stays closed until its owner opens it, so that every listener can attach first. */
export function createConnection({ callsignSource, ...setup }: ConnectionSetup): Connection {
    const { driver, records, lifetime } = setup;
    const batch = createBatcher(lifetime);
    const core: StationCore = {
        ...setup,
        batch,
        live: createLive(driver, batch),
        queries: createQueries(driver, lifetime),
        callsigns: createCallsignCache({ source: callsignSource, records, link: driver.link, batch, lifetime }),
        names: keepOwnNames(records),
    };
    driver.events.on('snapshot', ({ snapshot }) => snapshot.radios.forEach(({ issi }) => core.callsigns.want(issi)));
    driver.events.on('radio', ({ radio }) => core.callsigns.want(radio.issi));

    const configs = keepConfigs(core);
    return {
        ...core,
        id: core.newId(),
        configs,
        incidents: keepIncidents(core),
        traffic: keepTraffic(core),
        monitor: createMonitor(core),
        restarts: createRestarts(core, configs),
    };
}

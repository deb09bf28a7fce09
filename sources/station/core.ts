import type { QueryClient } from '@tanstack/react-query';
import type { Records } from '@/storage/records';
import type { CallsignCache } from './callsigns/callsignCache';
import type { Live } from './live';
import type { Batcher } from './live/batcher';
import type { Access } from './model/access';
import type { StationDriver } from './model/driver';
import type { Gssi, Issi } from './model/identity';
import type { OwnNames } from './ownNames';

/** The saved address and login of a station on the network. */
export interface Keyring {
    current(): Access;
    /** An address or login that a config change will bring at the station's next start. */
    readPending(): Promise<Access | null>;
    keepPending(access: Access | null): Promise<void>;
    /** Connects once on the side, and rejects with the reason if the station does not let the app in. */
    tryOut(access: Access): Promise<void>;
    /** Saves it as the station's own, and forgets the pending one. */
    adopt(access: Access): Promise<void>;
}

/** The part of a connection that every feature of it builds on. */
export interface StationCore {
    stationId: string;
    isDemo: boolean;
    driver: StationDriver;
    live: Live;
    batch: Batcher;
    queries: QueryClient;
    records: Records;
    /** Null for the demo. */
    keyring: Keyring | null;
    callsigns: CallsignCache;
    names: OwnNames;
    newId(): string;
    /** Aborts when the connection is disposed of. Writes made at that moment are still saved. */
    lifetime: AbortSignal;
}

/** The operator's name for a radio, or else its callsign. */
export function radioNameOf({ names, callsigns }: StationCore, issi: Issi): string | null {
    return names.getState().radios[issi] ?? callsigns.getState().get(issi)?.callsign ?? null;
}

/** The operator's name for a talkgroup, or else the station's. */
export function talkgroupNameOf({ names, live }: StationCore, talkgroup: Gssi): string | null {
    return names.getState().talkgroups[talkgroup] ?? live.talkgroupNames.getState().get(talkgroup) ?? null;
}

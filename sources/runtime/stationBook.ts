import { isEqual, memoize, noop } from 'es-toolkit';
import { createMapStore } from '@/station/live/mapStore';
import type { Access } from '@/station/model/access';
import type { Readable } from '@/storage/readable';
import type { Records } from '@/storage/records';
import { createSerialQueue } from '@/storage/serialQueue';
import type { AccessVault, StationDetails } from './accessVault';
import { STATION_FORMAT, type SavedStation } from './savedStation';

export type { StationDetails };

type StationEdit = Partial<StationDetails> & Pick<StationDetails, 'access'>;
export type Sighting = Partial<Pick<SavedStation, 'lastSeen' | 'lastState'>>;

/** The saved stations, by id. Where a station's record and its keychain entry differ, the keychain is right. */
export interface StationBook extends Readable<ReadonlyMap<string, SavedStation>> {
    load(): Promise<void>;
    add(id: string, details: StationDetails): Promise<void>;
    change(id: string, changed: StationEdit): Promise<void>;
    note(id: string, sighting: Sighting): void;
    /** Removes the station, its secrets and everything kept for it. */
    remove(id: string): Promise<void>;
    /** A station whose secret is gone, as after a move to a new phone, has no credentials. */
    detailsOf(station: SavedStation): Promise<StationDetails>;
    accessTo(station: SavedStation): Promise<Access>;
    folderOf(id: string): Records;
}

const NEVER_SEEN = { lastState: null, lastSeen: null, deleting: false };

function listingOf(id: string, { name, kind, access }: StationDetails): Omit<SavedStation, keyof typeof NEVER_SEEN> {
    return { id, name, kind, address: access.address };
}

export function createStationBook(root: Records, vault: AccessVault): StationBook {
    // A record each, so that one damaged record costs one station.
    const entries = root.folder('stations');
    const { edit, ...stations } = createMapStore<string, SavedStation>();
    const inTurn = createSerialQueue();
    const data = root.folder('data');
    const folderOf = memoize((id: string) => data.folder(id));

    async function erase(id: string): Promise<void> {
        folderOf(id).close();
        await vault.current.erase(id);
        await vault.pending.erase(id);
        await data.folder(id).clear();
        await entries.remove(id);
    }

    /** For details that the keychain already holds, so that a record that cannot be saved loses nothing. */
    async function list(id: string, details: StationDetails): Promise<void> {
        const station = { ...NEVER_SEEN, ...stations.getState().get(id), ...listingOf(id, details) };
        if (isEqual(station, stations.getState().get(id))) return;
        await entries.write(id, STATION_FORMAT, station).catch(noop);
        edit((all) => all.set(id, station));
    }

    async function relist(id: string): Promise<StationDetails | null> {
        const details = await vault.current.read(id);
        if (details) await list(id, details);
        return details;
    }

    async function load(): Promise<void> {
        for (const id of await entries.names()) {
            const station = await entries.read(id, STATION_FORMAT).catch(() => null);
            if (!station) await relist(id);
            else if (station.deleting) await erase(id).catch(noop);
            else edit((all) => all.set(id, station));
        }
    }

    async function add(id: string, details: StationDetails): Promise<void> {
        const station = { ...NEVER_SEEN, ...listingOf(id, details) };
        // The keychain cannot be listed, so a record must lead to the secret before the secret exists.
        await entries.write(id, STATION_FORMAT, { ...station, deleting: true });
        await vault.current.write(id, details);
        await entries.write(id, STATION_FORMAT, station);
        edit((all) => all.set(id, station));
    }

    async function change(id: string, changed: StationEdit): Promise<void> {
        const before = stations.getState().get(id);
        if (!before) return;
        const details = { name: before.name, kind: before.kind, ...changed };
        await vault.current.write(id, details);
        await list(id, details);
    }

    async function note(id: string, sighting: Sighting): Promise<void> {
        const before = stations.getState().get(id);
        if (!before) return;
        const station = { ...before, ...sighting };
        edit((all) => all.set(id, station));
        await entries.write(id, STATION_FORMAT, station).catch(noop);
    }

    async function remove(id: string): Promise<void> {
        const station = stations.getState().get(id);
        // On a full disk the mark cannot be written, and deleting is the very way to make room.
        if (station) await entries.write(id, STATION_FORMAT, { ...station, deleting: true }).catch(noop);
        // Half erased, it would open and then save nothing.
        await erase(id).finally(() => edit((all) => all.delete(id)));
    }

    async function detailsOf({ id, name, kind, address }: SavedStation): Promise<StationDetails> {
        const kept = await inTurn(async () => (stations.getState().has(id) ? relist(id) : null));
        return kept ?? { name, kind, access: { address, credentials: { method: 'none' } } };
    }

    return {
        ...stations,
        folderOf,
        detailsOf,
        accessTo: async (station) => (await detailsOf(station)).access,
        load: () => inTurn(load),
        add: (id, details) => inTurn(() => add(id, details)),
        change: (id, changed) => inTurn(() => change(id, changed)),
        note: (id, sighting) => void inTurn(() => note(id, sighting)),
        remove: (id) => inTurn(() => remove(id)),
    };
}

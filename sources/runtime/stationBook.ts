import { memoize, noop } from 'es-toolkit';
import type { KindName } from '@/station/drivers';
import { createMapStore } from '@/station/live/mapStore';
import type { Access } from '@/station/model/access';
import type { Readable } from '@/storage/readable';
import type { Records } from '@/storage/records';
import { createSerialQueue } from '@/storage/serialQueue';
import type { AccessVault } from './accessVault';
import { STATION_FORMAT, type SavedStation } from './savedStation';

export interface StationDetails {
    name: string;
    kind: KindName;
    access: Access;
}

export type StationChange = Partial<StationDetails & Pick<SavedStation, 'lastSeen' | 'lastState'>>;

/** The saved stations, by id. */
export interface StationBook extends Readable<ReadonlyMap<string, SavedStation>> {
    load(): Promise<void>;
    add(id: string, details: StationDetails): Promise<void>;
    change(id: string, change: StationChange): Promise<void>;
    /** Removes the station, its secrets and everything kept for it. */
    remove(id: string): Promise<void>;
    /** A station whose secret is gone, as after a move to a new phone, has no credentials. */
    accessTo(station: SavedStation): Promise<Access>;
    folderOf(id: string): Records;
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
        await vault.write(id, 'current', null);
        await vault.write(id, 'pending', null);
        await data.folder(id).clear();
        await entries.remove(id);
    }

    async function load(): Promise<void> {
        for (const id of await entries.names()) {
            const station = await entries.read(id, STATION_FORMAT).catch(() => null);
            if (station?.deleting) await erase(id).catch(noop);
            else if (station) edit((all) => all.set(id, station));
        }
    }

    async function add(id: string, { access, ...details }: StationDetails): Promise<void> {
        const station = { id, ...details, address: access.address, lastState: null, lastSeen: null, deleting: false };
        // The keychain cannot be listed, so a record must lead to the secret before the secret exists.
        await entries.write(id, STATION_FORMAT, { ...station, deleting: true });
        await vault.write(id, 'current', access);
        await entries.write(id, STATION_FORMAT, station);
        edit((all) => all.set(id, station));
    }

    async function change(id: string, { access, ...changed }: StationChange): Promise<void> {
        const before = stations.getState().get(id);
        if (!before) return;
        if (access) await vault.write(id, 'current', access);
        const station = { ...before, ...changed, address: access?.address ?? before.address };
        await entries.write(id, STATION_FORMAT, station);
        edit((all) => all.set(id, station));
    }

    async function remove(id: string): Promise<void> {
        const station = stations.getState().get(id);
        // On a full disk the mark cannot be written, and deleting is the very way to make room.
        if (station) await entries.write(id, STATION_FORMAT, { ...station, deleting: true }).catch(noop);
        await erase(id);
        edit((all) => all.delete(id));
    }

    return {
        ...stations,
        folderOf,
        load: () => inTurn(load),
        add: (id, details) => inTurn(() => add(id, details)),
        change: (id, changed) => inTurn(() => change(id, changed)),
        remove: (id) => inTurn(() => remove(id)),
        accessTo: async ({ id, address }) =>
            (await vault.read(id, 'current').catch(() => null)) ?? { address, credentials: { method: 'none' } },
    };
}

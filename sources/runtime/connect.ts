import { createConnection, type Connection } from '@/station/connection';
import type { Keyring } from '@/station/core';
import { NETWORK_KINDS } from '@/station/drivers';
import { createDemoDriver } from '@/station/drivers/demo';
import { StationError } from '@/station/model/stationError';
import { connectOnce } from '@/station/setup/testStation';
import { createSimulator } from '@/station/simulator';
import { createMemoryStore } from '@/storage/memoryStore';
import { openRecords } from '@/storage/records';
import type { AccessVault, StationDetails } from './accessVault';
import type { Services } from './services';
import { noteSightings } from './sightings';
import type { StationBook } from './stationBook';

export interface ConnectContext {
    services: Services;
    book: StationBook;
    vault: AccessVault;
}

export function connectToDemo({ newId }: Services, lifetime: AbortSignal): Connection {
    const driver = createDemoDriver(createSimulator(), lifetime);
    return createConnection({
        stationId: 'demo',
        isDemo: true,
        driver,
        records: openRecords(createMemoryStore()),
        keyring: null,
        callsignSource: driver.callsigns,
        newId,
        lifetime,
    });
}

export function connectToStation(
    { services, book, vault }: ConnectContext,
    id: string,
    { kind, access: savedAccess }: StationDetails,
    lifetime: AbortSignal,
): Connection {
    const { network, newId } = services;
    let access = savedAccess;

    const keyring: Keyring = {
        current: () => access,
        readPending: () => vault.pending.read(id),
        keepPending: async (pending) => (book.getState().has(id) ? vault.pending.write(id, pending) : undefined),
        async tryOut(candidate) {
            const isStation = await NETWORK_KINDS[kind].recognise(candidate.address, network, lifetime);
            if (!isStation) throw new StationError('notAStation');
            await connectOnce(kind, candidate, network, lifetime);
        },
        async adopt(adopted) {
            access = adopted;
            await book.change(id, { access });
            await vault.pending.write(id, null);
        },
    };

    const records = book.folderOf(id);
    const driver = NETWORK_KINDS[kind].createDriver({ access: keyring.current, network, records, lifetime });
    const connection = createConnection({
        stationId: id,
        isDemo: false,
        driver,
        records,
        keyring,
        callsignSource: services.callsignSourceFor(driver, access),
        newId,
        lifetime,
    });
    noteSightings(connection, book);
    return connection;
}

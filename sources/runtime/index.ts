import { createStore } from 'zustand/vanilla';
import { startAlerts, type Alerts } from '@/alerts';
import { startGlance, type Glance } from '@/glance';
import type { StationHost } from '@/station/host';
import type { Readable } from '@/storage/readable';
import { openRecords } from '@/storage/records';
import type { Report, StorageError } from '@/storage/storageError';
import { words } from '@/text';
import { openAccessVault } from './accessVault';
import { keepAppearance, type Appearance } from './appearance';
import { keepLink } from './linkKeeper';
import type { Services } from './services';
import { createStationBook, type StationBook } from './stationBook';
import { createSwitchboard, type Switchboard } from './switchboard';

/** The app without its screens. It lives outside React, so that background work can use it. */
export interface Runtime extends StationHost {
    services: Services;
    stations: StationBook;
    switchboard: Switchboard;
    appearance: Appearance;
    alerts: Alerts;
    glance: Glance;
    /** The latest trouble with the phone's storage, until the operator dismisses it. */
    storageProblem: Readable<StorageError | null>;
    dismissStorageProblem(): void;
}

function followStationName({ current }: Switchboard, stations: StationBook): Readable<string | null> {
    const name = createStore<string | null>(() => null);
    function update(): void {
        const connection = current.getState();
        const saved = connection && stations.getState().get(connection.stationId);
        name.setState(connection?.isDemo ? words.shell.demoStation : (saved?.name ?? null));
    }
    current.subscribe(update);
    stations.subscribe(update);
    return name;
}

export function createRuntime(services: Services): Runtime {
    const storageProblem = createStore<StorageError | null>(() => null);
    const report: Report = (error) => storageProblem.setState(error, true);
    const records = openRecords(services.storage, report);
    const preferences = records.folder('preferences');
    const vault = openAccessVault(services.secrets, report);
    const stations = createStationBook(records, vault);
    const switchboard = createSwitchboard({ services, book: stations, vault }, preferences);

    const host: StationHost = {
        current: switchboard.current,
        resumed: switchboard.resume(),
        inForeground: services.inForeground,
        preferences,
        stationName: followStationName(switchboard, stations),
        holdLink: keepLink(switchboard.current, services.inForeground),
    };
    const alerts = startAlerts(host, services.alerts);
    const wasRejected = (id: string): boolean => stations.getState().get(id)?.lastState === 'rejected';

    return {
        ...host,
        services,
        stations,
        switchboard,
        appearance: keepAppearance(preferences),
        alerts,
        glance: startGlance({ ...host, wasRejected }, services.glance, alerts),
        storageProblem,
        dismissStorageProblem: () => storageProblem.setState(null, true),
    };
}

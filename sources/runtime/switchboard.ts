import { noop } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Connection } from '@/station/connection';
import type { Readable } from '@/storage/readable';
import { createSerialQueue } from '@/storage/serialQueue';
import type { Records } from '@/storage/records';
import { connectToDemo, connectToStation, type ConnectContext } from './connect';
import type { StationDetails } from './stationBook';

/** Holds the one open connection. Every change of station disposes of the last one whole. */
export interface Switchboard {
    current: Readable<Connection | null>;
    /** Opens what was open when the app last ran. */
    resume(): Promise<void>;
    open(id: string): Promise<void>;
    openDemo(): Promise<void>;
    /** Wipes the demo and goes back to the last station, if there is one. */
    leaveDemo(): Promise<void>;
    /** Saves a new station, or new details of a known one, and opens it. */
    saveAndOpen(details: StationDetails, id?: string): Promise<void>;
    delete(id: string): Promise<void>;
}

const LAST_STATION = { version: 1, schema: z.string() };
const DEMO_OPEN = { version: 1, schema: z.literal(true) };

export function createSwitchboard(context: ConnectContext, records: Records): Switchboard {
    const { services, book } = context;
    const current = createStore<Connection | null>(() => null);
    const inTurn = createSerialQueue();
    let lifetime = new AbortController();

    function switchTo(connect: (lifetime: AbortSignal) => Connection | null): void {
        lifetime.abort();
        lifetime = new AbortController();
        current.setState(connect(lifetime.signal), true);
    }

    async function open(id: string | undefined): Promise<void> {
        const station = book.getState().get(id ?? '');
        const details = station && (await book.detailsOf(station));
        const wasDemo = current.getState()?.isDemo;
        switchTo((signal) => (station && details ? connectToStation(context, station.id, details, signal) : null));

        // A full disk is reported, but must not keep the operator from a station.
        if (wasDemo) await records.remove('demoOpen').catch(noop);
        if (station) await records.write('lastStation', LAST_STATION, station.id).catch(noop);
    }

    async function openLast(except?: string): Promise<void> {
        const last = await records.read('lastStation', LAST_STATION).catch(() => null);
        const ids = [...book.getState().keys()].filter((id) => id !== except);
        await open(ids.find((id) => id === last) ?? ids[0]);
    }

    async function openDemo(): Promise<void> {
        switchTo((signal) => connectToDemo(services, signal));
        await records.write('demoOpen', DEMO_OPEN, true).catch(noop);
    }

    async function resume(): Promise<void> {
        await book.load().catch(noop);
        const wasInDemo = await records.read('demoOpen', DEMO_OPEN).catch(() => null);
        await (wasInDemo ? openDemo() : openLast());
    }

    async function saveAndOpen(details: StationDetails, knownId?: string): Promise<void> {
        const id = knownId ?? services.newId();
        await (knownId ? book.change(id, details) : book.add(id, details));
        await open(id);
    }

    async function remove(id: string): Promise<void> {
        if (current.getState()?.stationId === id) await openLast(id);
        await book.remove(id);
    }

    /** A keychain that failed once must not leave the station unwatched until the next launch. */
    async function recoverSecret(): Promise<void> {
        const connection = current.getState();
        const station = book.getState().get(connection?.stationId ?? '');
        if (!station || connection?.keyring?.current().credentials.method !== 'none') return;
        if ((await book.accessTo(station)).credentials.method !== 'none') await open(station.id);
    }

    services.inForeground.subscribe((isBack) => isBack && inTurn(recoverSecret));

    return {
        current,
        resume: () => inTurn(resume),
        open: (id) => inTurn(() => open(id)),
        openDemo: () => inTurn(openDemo),
        leaveDemo: () => inTurn(() => openLast()),
        saveAndOpen: (details, id) => inTurn(() => saveAndOpen(details, id)),
        delete: (id) => inTurn(() => remove(id)),
    };
}

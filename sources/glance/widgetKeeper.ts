import { isEqual, noop, throttle } from 'es-toolkit';
import type { Connection } from '@/station/connection';
import type { StationHost } from '@/station/host';
import { createMirror } from './mirror';
import type { Widgets } from './services';
import { READING_FORMAT, takeReading, type Reading, type Summary } from './summary';

const ROUTINE_GAP_MS = 5000;
/** A reading that still holds gets a new time this often, so that a quiet station does not look stale. */
const RENEW_AFTER_MS = 4 * 60_000;

/** The last reading is kept with the station, so that a launch that cannot reach it still has that to show. */
async function openReadings(connection: Connection): Promise<() => Reading | null> {
    const { live, records } = connection;
    let last = await records.read('widget', READING_FORMAT).catch(() => null);

    return () => {
        const { phase, lastUpdateAt } = live.link.getState();
        const at = phase === 'online' ? Date.now() : lastUpdateAt;
        if (at === null) return last;

        const reading = takeReading(connection, at);
        const isRecent = last && Math.abs(at - last.at) < RENEW_AFTER_MS;
        if (isEqual(last, phase === 'online' && isRecent ? { ...reading, at: last?.at } : reading)) return last;
        last = reading;
        records.write('widget', READING_FORMAT, reading).catch(noop);
        return reading;
    };
}

function onNews({ live, incidents, names, callsigns, lifetime }: Connection, publish: () => void): void {
    const publishSoon = throttle(publish, ROUTINE_GAP_MS, { signal: lifetime });
    for (const store of [live.radios, live.calls, live.status, names, callsigns]) store.subscribe(() => publishSoon());
    for (const store of [live.link, incidents.attention]) store.subscribe(() => publish());

    const timer = setInterval(publish, RENEW_AFTER_MS);
    lifetime.addEventListener('abort', () => clearInterval(timer));
}

/** Keeps the widgets on the open station. Gives the function that brings them up to date now. */
export function keepWidgets({ current, resumed, stationName }: StationHost, widgets: Widgets): () => Promise<void> {
    const show = createMirror<Summary | null>((summary) => widgets.show(summary));
    let readings: Promise<() => Reading | null> | null = null;

    async function publish(): Promise<void> {
        const connection = current.getState();
        const read = await readings;
        if (connection !== current.getState()) return;
        if (!connection || !read) return show(null);
        const isOffline = connection.live.link.getState().problem !== null;
        return show({ station: stationName.getState() ?? '', isOffline, reading: read() });
    }

    current.subscribe((connection) => {
        readings = connection && openReadings(connection);
        if (connection) onNews(connection, publish);
        void publish();
    });
    void resumed.then(publish);
    return publish;
}

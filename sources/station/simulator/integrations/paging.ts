import { createListeners } from '@/station/link/listeners';
import type { Unsubscribe } from '@/station/model/events';
import { MAX_PAGE_LENGTH, type Integration, type OutgoingPage, type Page } from '@/station/model/integrations';
import { StationError } from '@/station/model/stationError';
import type { World } from '../world';
import type { SimulatedSettings, Surroundings } from './settings';

export type LoggedPage = Page & { at: number };

export interface SimulatedPaging {
    activity(): Pick<Integration, 'status' | 'server' | 'lastError'>;
    send(page: OutgoingPage): void;
    /** A page arrives from the network. */
    receive(text: string, at?: number): void;
    readLog(): LoggedPage[];
    clearLog(): void;
    onPage(listener: (page: LoggedPage) => void): Unsubscribe;
}

const KEPT_PAGES = 500;
const PAGE_EVERY_MS = 4 * 60_000;
const BULLETINS = [
    'Club net at 19:00 on TG 262',
    'Storm warning for the hills until 22:00',
    'Repeater back on the air',
];

export function simulatePaging(
    { lively, power, random, timers }: World,
    settings: SimulatedSettings,
    surroundings: Surroundings,
): SimulatedPaging {
    const listeners = createListeners<{ page: LoggedPage }>();
    let log: LoggedPage[] = [];

    function record(page: LoggedPage): void {
        log = [page, ...log].slice(0, KEPT_PAGES);
        listeners.tell('page', page);
    }

    function objectionTo({ text, callsigns, groups }: OutgoingPage): string | null {
        if (!settings.inEffect('paging').enabled) return 'DAPNET is disabled';
        if (!text) return 'Message text is empty';
        if ([...text].length > MAX_PAGE_LENGTH) return `DAPNET message text exceeds ${MAX_PAGE_LENGTH} characters`;
        if (callsigns.length + groups.length === 0) return 'Set at least one callsign or transmitter group';
        return surroundings.hasInternet ? null : 'Network error: error sending request';
    }

    const paging: SimulatedPaging = {
        activity() {
            const table = settings.inEffect('paging');
            if (!table.enabled) return { status: 'off' };
            if (!table.rwth_core_enabled) return { status: 'sendOnly' };
            const server = `${table.rwth_core_host}:${table.rwth_core_port}`;
            const missing = ['host', 'callsign', 'authkey'].find((part) => !table[`rwth_core_${part}`]);
            if (!missing && surroundings.hasInternet) return { status: 'connected', server };
            const lastError = missing ? `RWTH core ${missing} is empty` : `connect ${server} failed`;
            return { status: 'failed', server, lastError };
        },
        send(page) {
            const objection = objectionTo(page);
            if (objection) throw new StationError('refused', objection);
            const [callsign = ''] = page.callsigns;
            record({ at: Date.now(), direction: 'out', callsign, recipient: page.groups.join(','), text: page.text });
        },
        receive: (text, at = Date.now()) =>
            record({ at, direction: 'in', callsign: 'DL0ALFA', recipient: '0001234', text }),
        readLog: () => log,
        clearLog: () => void (log = []),
        onPage: (listener) => listeners.on('page', listener),
    };

    function hearBulletin(text = random.pick(BULLETINS), at?: number): void {
        if (text && paging.activity().status === 'connected') paging.receive(text, at);
    }

    power.on('boot', ({ first }) => {
        if (!lively) return;
        const earliest = Date.now() - BULLETINS.length * PAGE_EVERY_MS;
        if (first) BULLETINS.forEach((text, index) => hearBulletin(text, earliest + index * PAGE_EVERY_MS));
        timers.every(PAGE_EVERY_MS, hearBulletin);
    });
    return paging;
}

import { delay, noop } from 'es-toolkit';
import type { StationCore } from '@/station/core';
import type { StationDriver } from '@/station/model/driver';
import { hasFault } from '@/station/model/stationError';
import type { WifiChange, WifiControl, WifiState } from '@/station/model/wifi';

/** `outOfReach` leaves open whether the change was made. */
export type WifiOutcome = 'done' | 'notDone' | 'outOfReach';

/** Whether a change takes away the connection that the app itself uses. */
export type LinkRisk = 'none' | 'possible' | 'certain';

const LOOK_EVERY_MS = 3000;
const LOOK_FOR_MS = 45_000;

function leavesNetwork(change: WifiChange, { joined, saved }: WifiState): boolean {
    if (!joined) return false;
    if (change.action === 'forget') return saved.some(({ id, connected }) => connected && id === change.id);
    return change.action !== 'radio' || !change.on;
}

/** A name, a proxy or a tunnel may lead over the Wi-Fi too, so only its own address settles the matter. */
export function linkRiskOf(change: WifiChange, state: WifiState, host: string | undefined): LinkRisk {
    if (host === undefined || !leavesNetwork(change, state)) return 'none';
    return host === state.joined?.ipAddress ? 'certain' : 'possible';
}

async function isMade(change: WifiChange, wifi: WifiControl): Promise<boolean> {
    const state = await wifi.read();
    if (!state) return false;
    switch (change.action) {
        case 'join':
            if (state.joined?.name === change.ssid) return true;
            return (await wifi.scan()).some(({ ssid, connected }) => connected && ssid === change.ssid);
        case 'rejoin':
            return state.saved.some(({ id, name }) => id === change.id && name === state.joined?.name);
        case 'forget':
            return state.saved.every(({ id }) => id !== change.id);
        case 'disconnect':
            return state.joined === null;
        case 'radio':
            return state.radioOn === change.on;
    }
}

/** Gives false when the reply is lost. A dropped link shows that long before the request times out. */
function isConfirmed(change: WifiChange, { wifi, link }: StationDriver): Promise<boolean> {
    let stopWatching = noop;
    return new Promise<boolean>((resolve, reject) => {
        stopWatching = link.status.subscribe(({ phase }) => phase !== 'online' && resolve(false));
        wifi.apply(change).then(
            () => resolve(true),
            (error) => (hasFault(error, 'noAnswer', 'unreachable', 'gateway') ? resolve(false) : reject(error)),
        );
    }).finally(() => stopWatching());
}

/** Sends the change once. If its reply is lost, the station's own state says what happened. */
export async function changeWifi(
    { driver, lifetime }: Pick<StationCore, 'driver' | 'lifetime'>,
    change: WifiChange,
    onReplyLost: () => void,
): Promise<WifiOutcome> {
    if (await isConfirmed(change, driver)) return 'done';
    onReplyLost();

    const deadline = performance.now() + LOOK_FOR_MS;
    let outcome: WifiOutcome = 'outOfReach';
    while (outcome !== 'done' && performance.now() < deadline && !lifetime.aborted) {
        await delay(LOOK_EVERY_MS, { signal: lifetime }).catch(noop);
        outcome = await isMade(change, driver.wifi).then<WifiOutcome, WifiOutcome>(
            (made) => (made ? 'done' : 'notDone'),
            () => 'outOfReach',
        );
    }
    return outcome;
}

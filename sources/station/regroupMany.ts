import { delay } from 'es-toolkit';
import type { StationCore } from './core';
import type { Issi } from './model/identity';
import { isRedundant, type Regroup } from './model/radio';
import { hasFault, StationError } from './model/stationError';

export type RegroupOrder = Omit<Regroup, 'issi'>;
export type RegroupResult = { issi: Issi } & (
    { outcome: 'accepted' | 'redundant' | 'gone' } | { outcome: 'failed'; error: unknown }
);

/** Each DGNA makes FlowStation send several frames, and it cuts off a client that falls 256 behind. */
const PACE_MS = 300;

/** Regroups the radios one at a time, until it is done or the signal aborts. */
export async function regroupMany(
    { driver, live }: Pick<StationCore, 'driver' | 'live'>,
    issis: readonly Issi[],
    order: RegroupOrder,
    { signal, report }: { signal: AbortSignal; report(result: RegroupResult): void },
): Promise<void> {
    let isStationLost = false;

    async function regroupOne(issi: Issi): Promise<RegroupResult> {
        // The rest must not go out later, when the station happens to be back.
        if (isStationLost) return { issi, outcome: 'failed', error: new StationError('offline') };
        const radio = live.radios.getState()?.get(issi);
        if (!radio) return { issi, outcome: 'gone' };
        if (isRedundant({ ...order, issi }, radio)) return { issi, outcome: 'redundant' };

        try {
            await Promise.all([driver.radios.regroup({ ...order, issi }), delay(PACE_MS)]);
            return { issi, outcome: 'accepted' };
        } catch (error) {
            isStationLost = !hasFault(error, 'refused');
            return { issi, outcome: 'failed', error };
        }
    }

    for (const issi of issis) {
        if (signal.aborted) return;
        report(await regroupOne(issi));
    }
}

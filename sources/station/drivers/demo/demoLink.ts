import { createStore } from 'zustand/vanilla';
import { FIRST_ATTEMPT, type Link, type LinkStatus } from '@/station/model/link';
import { StationError } from '@/station/model/stationError';
import type { Power } from '@/station/simulator/world';

/** A link that is up whenever it is wanted and the simulated station is on. */
export function createDemoLink(power: Power, sendSnapshot: () => void): Link {
    const status = createStore<LinkStatus>(() => FIRST_ATTEMPT);
    const isOnline = (): boolean => status.getState().phase === 'online';
    let wanted = false;

    function open(): void {
        wanted = true;
        if (isOnline() || !power.isOn()) return;
        sendSnapshot();
        status.setState({ phase: 'online', problem: null });
    }

    function goDown(problem: StationError | null): void {
        if (isOnline()) status.setState({ phase: 'offline', lastUpdateAt: Date.now(), problem });
    }

    power.on('boot', () => wanted && open());
    power.on('halt', () => goDown(new StationError('unreachable')));

    return {
        status,
        open,
        retryNow() {
            goDown(null);
            // Nobody can walk over to a simulated station and switch it on again.
            power.boot();
            open();
        },
        close() {
            wanted = false;
            goDown(null);
        },
    };
}

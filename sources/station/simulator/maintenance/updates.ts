import type { UpdateProgress } from '@/station/model/maintenance';
import { StationError } from '@/station/model/stationError';
import type { Cell } from '../cell';

export interface SimulatedUpdates {
    /** Null is a station that cannot reach the internet. */
    latest: string | null;
    progress(): UpdateProgress;
    start(): void;
}

const IDLE: UpdateProgress = { state: 'idle', log: '' };
const LINE_EVERY_MS = 600;
/** Long enough for a client that polls to see the end of the log. */
const RESTART_AFTER_MS = 2000;

const buildLog = (version: string): string[] => [
    `Found version ${version}`,
    '--- Building ---',
    ...['tetra-core', 'tetra-entities', 'bluestation-bs'].map((part) => `   Compiling ${part} v${version}`),
    '--- Build successful. Restarting service in 2s... ---',
];

export function simulateUpdates({ power, status, timers }: Cell, restart: (afterMs: number) => void): SimulatedUpdates {
    let progress = IDLE;
    let built: string | null = null;

    function print([line, ...rest]: string[], ending: UpdateProgress['state']): void {
        progress = { state: rest.length > 0 ? 'running' : ending, log: `${progress.log}${line}\n` };
        if (progress.state === 'running') timers.after(LINE_EVERY_MS, () => print(rest, ending));
        if (progress.state !== 'restarting') return;
        built = updates.latest;
        restart(RESTART_AFTER_MS);
    }

    const updates: SimulatedUpdates = {
        latest: '0.4.1',
        progress: () => progress,
        start() {
            if (progress.state === 'running') throw new StationError('refused', 'Update already in progress');
            const checking = '--- Checking remote for updates ---';
            progress = IDLE;
            if (updates.latest === null) print([checking, 'ERROR: unable to access the remote repository'], 'failed');
            else if (updates.latest === status.current().version)
                print([checking, 'Already up to date.'], 'nothingNew');
            else print([checking, ...buildLog(updates.latest)], 'restarting');
        },
    };

    power.on('boot', () => {
        if (built) status.change({ version: built });
        progress = IDLE;
        built = null;
    });
    return updates;
}

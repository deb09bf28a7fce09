import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { ConfigLibrary } from '@/station/config';
import type { StationCore } from '@/station/core';
import type { UpdateProgress } from '@/station/model/maintenance';
import type { StationStatus } from '@/station/model/status';
import type { Readable } from '@/storage/readable';
import type { RestartFollower } from './restartFollower';

export interface UpdateFollower {
    /** Null until there is an update to show. The log of one that has ended stays until it is dismissed. */
    progress: Readable<UpdateProgress | null>;
    install(): Promise<void>;
    /** Joins an update that another client, or an earlier launch, started. Gives whether one is running. */
    catchUp(): Promise<boolean>;
    dismiss(): void;
}

const POLL_EVERY_MS = 1000;

export function createUpdateFollower(
    core: StationCore,
    configs: ConfigLibrary,
    restarts: RestartFollower,
): UpdateFollower {
    const { live, lifetime } = core;
    const { maintenance } = core.driver;
    const progress = createStore<UpdateProgress | null>(() => null);
    const isRunning = (): boolean => progress.getState()?.state === 'running';
    let timer: ReturnType<typeof setTimeout> | undefined;

    function follow(log: string): void {
        if (isRunning() || lifetime.aborted) return;
        const askedAt = Date.now();
        const before = live.status.getState().version;
        const order = { cause: 'update', isApplied: ({ version }: StationStatus) => version !== before } as const;

        async function poll(): Promise<void> {
            // The station builds on whether or not the link is up.
            const latest = await maintenance.readUpdate().catch(() => progress.getState());
            if (!latest || lifetime.aborted) return;

            // Idle again means that it restarted unseen, and took its log along.
            if (latest.state === 'idle') progress.setState({ state: 'restarting' });
            else if (!isEqual(latest, progress.getState())) progress.setState(latest, true);

            if (latest.state === 'running') timer = setTimeout(poll, POLL_EVERY_MS);
            if (latest.state === 'restarting') restarts.follow(order, askedAt, 'stopping');
            if (latest.state === 'idle') restarts.follow(order, askedAt, 'down');
        }

        progress.setState({ state: 'running', log }, true);
        timer = setTimeout(poll, POLL_EVERY_MS);
    }

    lifetime.addEventListener('abort', () => clearTimeout(timer));

    return {
        progress,
        async install() {
            await configs.keepCopy('update');
            await maintenance.startUpdate();
            follow('');
        },
        async catchUp() {
            const { state, log } = await maintenance.readUpdate();
            if (state === 'running') follow(log);
            return isRunning();
        },
        dismiss: () => !isRunning() && progress.setState(null, true),
    };
}

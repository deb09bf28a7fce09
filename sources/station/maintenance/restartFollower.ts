import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { StationCore } from '@/station/core';
import type { Instant } from '@/station/model/identity';
import type { StationStatus } from '@/station/model/status';
import type { Readable } from '@/storage/readable';

export type RestartCause = 'restart' | 'update' | 'carrierOn' | 'carrierOff';

export type RestartOutcome =
    | 'done'
    | 'timedOut'
    /** The station is back, but not in the state that was asked for. */
    | 'notApplied'
    /** The station is back, but could not load its config. */
    | 'onFallback';

export interface FollowedRestart {
    cause: RestartCause;
    stage: 'asking' | 'stopping' | 'down' | 'back';
    /** Null while it is under way. A station that comes back late still replaces `timedOut`. */
    outcome: RestartOutcome | null;
}

export interface RestartOrder {
    cause: RestartCause;
    /** Resolves when the station has agreed to restart. */
    ask(): Promise<void>;
    /** For a restart that was set in motion earlier. */
    askedAt?: Instant;
    isApplied?(status: StationStatus): boolean;
}

export interface RestartFollower {
    current: Readable<FollowedRestart | null>;
    /** Rejects if the station does not agree. Gives null when the restart is no longer followed. */
    follow(order: RestartOrder): Promise<RestartOutcome | null>;
    dismiss(): void;
}

const GIVE_UP_AFTER_MS = 120_000;
const KNOCK_EVERY_MS = 1000;

function judge(status: StationStatus, { isApplied }: RestartOrder): RestartOutcome {
    if (status.fallback) return 'onFallback';
    return !isApplied || isApplied(status) ? 'done' : 'notApplied';
}

export function createRestartFollower({ driver: { link }, live, lifetime }: StationCore): RestartFollower {
    const current = createStore<FollowedRestart | null>(() => null);
    let stopWatching = noop;
    lifetime.addEventListener('abort', () => stopWatching());

    function watch(order: RestartOrder, askedAt: Instant, settle: (outcome: RestartOutcome | null) => void): void {
        const change = (changed: Partial<FollowedRestart>): void =>
            current.setState((restart) => restart && { ...restart, ...changed }, true);

        function look(): void {
            const { stage } = current.getState() ?? {};
            if (link.status.getState().phase !== 'online')
                return stage === 'down' ? undefined : change({ stage: 'down' });

            // The link also drops for other reasons, so the station's own uptime counts where it is known.
            const status = live.status.getState();
            const startedAt = status.health?.startedAt;
            const hasRestarted = stage === 'down' && (!startedAt || startedAt >= askedAt);
            if (!hasRestarted) return change({ stage: 'stopping' });

            const outcome = judge(status, order);
            change({ stage: 'back', outcome });
            settle(outcome);
            stopWatching();
        }

        // Cuts the backoff short, but leaves a link alone that was closed on purpose.
        const knocking = setInterval(() => link.status.getState().retryAt !== null && link.open(), KNOCK_EVERY_MS);
        const deadline = setTimeout(() => {
            clearInterval(knocking);
            change({ outcome: 'timedOut' });
            settle('timedOut');
        }, GIVE_UP_AFTER_MS);
        const unsubscribe = link.status.subscribe(look);

        stopWatching = () => {
            clearInterval(knocking);
            clearTimeout(deadline);
            unsubscribe();
            settle(null);
        };
        look();
    }

    function dismiss(): void {
        stopWatching();
        current.setState(null, true);
    }

    async function follow(order: RestartOrder): Promise<RestartOutcome | null> {
        const { cause, ask, askedAt = Date.now() } = order;
        const asking: FollowedRestart = { cause, stage: 'asking', outcome: null };
        const isWanted = (): boolean => current.getState() === asking && !lifetime.aborted;
        stopWatching();
        current.setState(asking, true);
        try {
            await ask();
        } catch (error) {
            if (isWanted()) dismiss();
            throw error;
        }
        return isWanted() ? new Promise((settle) => watch(order, askedAt, settle)) : null;
    }

    return { current, follow, dismiss };
}

import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { StationCore } from '@/station/core';
import type { Instant } from '@/station/model/identity';
import { isOnline } from '@/station/model/link';
import type { StationStatus } from '@/station/model/status';
import type { Readable } from '@/storage/readable';

type RestartOutcome =
    | 'done'
    | 'timedOut'
    /** The station is back, but not in the state that was asked for. */
    | 'notApplied'
    /** The station is back, but could not load its config. */
    | 'onFallback';

export interface FollowedRestart {
    cause: 'restart' | 'update' | 'carrierOn' | 'carrierOff';
    stage: 'asking' | 'stopping' | 'down' | 'back';
    /** Null while it is under way. A station that comes back late still replaces `timedOut`. */
    outcome: RestartOutcome | null;
}

interface RestartOrder extends Pick<FollowedRestart, 'cause'> {
    isApplied?(status: StationStatus): boolean;
}

export interface RestartFollower {
    current: Readable<FollowedRestart | null>;
    /** Settles as `ask` does, and follows the restart if the station agreed to it. */
    request(order: RestartOrder, ask: () => Promise<void>): Promise<void>;
    /** For a restart that is already in motion. */
    follow(order: RestartOrder, askedAt: Instant, stage: 'stopping' | 'down'): void;
    dismiss(): void;
}

const GIVE_UP_AFTER_MS = 120_000;
const KNOCK_EVERY_MS = 1000;
const GOOD_NEWS_LASTS_MS = 15_000;

function judge(status: StationStatus, { isApplied }: RestartOrder): RestartOutcome {
    if (status.fallback) return 'onFallback';
    return !isApplied || isApplied(status) ? 'done' : 'notApplied';
}

export function createRestartFollower({ driver: { link }, live, lifetime }: StationCore): RestartFollower {
    const current = createStore<FollowedRestart | null>(() => null);
    const change = (changed: Partial<FollowedRestart>): void =>
        current.setState((restart) => restart && { ...restart, ...changed }, true);
    let cleanUp = noop;

    function replace(restart: FollowedRestart | null): void {
        cleanUp();
        current.setState(restart, true);
    }

    const dismiss = (): void => replace(null);

    function finish(order: RestartOrder): void {
        const outcome = judge(live.status.getState(), order);
        replace({ cause: order.cause, stage: 'back', outcome });
        if (outcome !== 'done') return;
        const timer = setTimeout(dismiss, GOOD_NEWS_LASTS_MS);
        const unsubscribe = link.status.subscribe(() => !isOnline(link) && dismiss());
        cleanUp = () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }

    function look(order: RestartOrder, askedAt: Instant): void {
        if (!isOnline(link)) return change({ stage: 'down' });
        // The link also drops for other reasons, so the station's own uptime counts where it is known.
        const startedAt = live.status.getState().health?.startedAt ?? askedAt;
        if (current.getState()?.stage === 'down' && startedAt >= askedAt) finish(order);
        else change({ stage: 'stopping' });
    }

    const follow: RestartFollower['follow'] = (order, askedAt, stage) => {
        replace({ cause: order.cause, stage, outcome: null });
        // Cuts the backoff short, but leaves a link alone that was closed on purpose.
        const knocking = setInterval(() => link.status.getState().retryAt !== null && link.open(), KNOCK_EVERY_MS);
        const deadline = setTimeout(() => {
            clearInterval(knocking);
            change({ outcome: 'timedOut' });
        }, GIVE_UP_AFTER_MS);
        const unsubscribe = link.status.subscribe((now, before) => now.phase !== before.phase && look(order, askedAt));

        cleanUp = () => {
            clearInterval(knocking);
            clearTimeout(deadline);
            unsubscribe();
        };
        look(order, askedAt);
    };

    async function request(order: RestartOrder, ask: () => Promise<void>): Promise<void> {
        const askedAt = Date.now();
        const asking: FollowedRestart = { cause: order.cause, stage: 'asking', outcome: null };
        replace(asking);
        try {
            await ask();
            if (!lifetime.aborted) follow(order, askedAt, 'stopping');
        } finally {
            if (current.getState() === asking) dismiss();
        }
    }

    lifetime.addEventListener('abort', dismiss);
    return { current, request, follow, dismiss };
}

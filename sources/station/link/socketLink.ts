import { createStore } from 'zustand/vanilla';
import { FIRST_ATTEMPT, requireOnline, type Link, type LinkStatus } from '@/station/model/link';
import { isRejection, type StationError } from '@/station/model/stationError';
import { attemptFeed, type Feed, type FeedAttempt } from './feedAttempt';

export interface SocketLink extends Link {
    /** Throws while the link is down: a command is never queued. */
    send(text: string): void;
    /** Gives up the current connection as if it had failed. */
    drop(problem: StationError): void;
}

const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

export function createSocketLink(feed: Feed, lifetime: AbortSignal): SocketLink {
    const status = createStore<LinkStatus>(() => FIRST_ATTEMPT);
    let attempt: FeedAttempt | null = null;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;

    function goDown(change: Partial<LinkStatus>): void {
        const lastUpdateAt = attempt?.lastHeardAt() ?? status.getState().lastUpdateAt;
        attempt?.stop();
        attempt = null;
        status.setState({ phase: 'offline', lastUpdateAt, retryAt: null, ...change });
    }

    function drop(problem: StationError): void {
        clearTimeout(retryTimer);
        if (isRejection(problem)) return goDown({ phase: 'rejected', problem });
        const waitMs = Math.min(FIRST_BACKOFF_MS * 2 ** failures++, MAX_BACKOFF_MS);
        retryTimer = setTimeout(connect, waitMs);
        goDown({ problem, retryAt: Date.now() + waitMs });
    }

    function online(): void {
        failures = 0;
        status.setState({ phase: 'online', problem: null });
    }

    function connect(): void {
        if (attempt || lifetime.aborted) return;
        clearTimeout(retryTimer);
        attempt = attemptFeed(feed, { online, failed: drop });
        // After a failure the link stays offline until it really is back.
        status.setState(({ problem }) => ({ phase: problem ? 'offline' : 'connecting', retryAt: null }));
    }

    const isRejected = (): boolean => status.getState().phase === 'rejected';

    function close(): void {
        clearTimeout(retryTimer);
        if (!isRejected()) goDown({});
    }

    lifetime.addEventListener('abort', close);

    const link: SocketLink = {
        status,
        drop,
        close,
        open() {
            if (attempt?.isOverdue()) close();
            if (!isRejected()) connect();
        },
        retryNow() {
            close();
            connect();
        },
        send(text) {
            requireOnline(link);
            attempt?.send(text);
        },
    };
    return link;
}

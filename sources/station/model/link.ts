import type { Readable } from '@/storage/readable';
import type { Instant } from './identity';
import { StationError } from './stationError';

export interface LinkStatus {
    /** `online` means that a snapshot has arrived and the feed is alive. `rejected` makes no further attempt. */
    phase: 'connecting' | 'online' | 'offline' | 'rejected';
    /** When the station was last heard before the link went down. */
    lastUpdateAt: Instant | null;
    problem: StationError | null;
    /** When the next attempt is due. Null while one is under way, or none is planned. */
    retryAt: Instant | null;
}

export interface Link {
    status: Readable<LinkStatus>;
    /** Connects and keeps reconnecting. Cuts a backoff short, but does not repeat rejected credentials. */
    open(): void;
    /** Starts a fresh attempt at once, even after a rejection. */
    retryNow(): void;
    close(): void;
}

export const FIRST_ATTEMPT: LinkStatus = { phase: 'connecting', lastUpdateAt: null, problem: null, retryAt: null };

export function isOnline(link: Link): boolean {
    return link.status.getState().phase === 'online';
}

/** Calls back each time the link comes up, when the stores already hold its snapshot. */
export function onOnline(link: Link, listener: () => void): () => void {
    return link.status.subscribe((status, before) => {
        if (status.phase === 'online' && before.phase !== 'online') listener();
    });
}

export function requireOnline(link: Link): void {
    if (!isOnline(link)) throw new StationError('offline');
}

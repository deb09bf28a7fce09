import type { Readable } from '@/storage/readable';
import type { Records } from '@/storage/records';
import type { Connection } from './connection';

/** The app around the open station, as seen by what works with no screen mounted: alerts and widgets. */
export interface StationHost {
    current: Readable<Connection | null>;
    /** Settles once the last station has been reopened, or there turned out to be none. */
    resumed: Promise<void>;
    inForeground: Readable<boolean>;
    /** For settings that hold across stations. */
    preferences: Records;
    /** The open station's name. */
    stationName: Readable<string | null>;
    /** Keeps the link open in the background until the returned function is called. */
    holdLink(): () => void;
}

/** Calls back with each connection before its link opens. Clean up on the connection's `lifetime`. */
export function forEachConnection({ current }: StationHost, attach: (connection: Connection) => void): void {
    current.subscribe((connection) => connection && attach(connection));
}

import type { Issi } from './identity';

export interface Callsign {
    callsign: string;
    /** A flag emoji. */
    flag: string | null;
}

export interface CallsignSource {
    /** Gives null for an ISSI that the directory does not list, and rejects when it cannot tell. */
    lookup(issi: Issi): Promise<Callsign | null>;
}

import coerce from 'semver/functions/coerce';
import { z } from 'zod';

type ShutdownEffect =
    | 'powersOff'
    /** The computer stays on, but nothing on the network can start the station again. */
    | 'stopsSoftware'
    /** The link stays up, and a restart starts the station again. */
    | 'standby'
    | 'simulated';

export interface MaintenanceAbilities {
    shutdown: ShutdownEffect;
    secondaryCarrier: boolean;
}

export interface UpdateCheck {
    /** Null when the station could not find out. */
    latest: string | null;
    verdict: 'available' | 'upToDate' | 'unknown';
    installable: boolean;
}

export const UPDATE_STATES = ['idle', 'running', 'restarting', 'nothingNew', 'failed'] as const;

export interface UpdateProgress {
    /** Back to `idle` after a restart. */
    state: (typeof UPDATE_STATES)[number];
    /** The whole output so far. */
    log: string;
}

export const MAX_CARRIER = 3999;
export const carrierNumberSchema = z.int().min(0).max(MAX_CARRIER);

/** What the station already has for running a secondary carrier. */
export interface CarrierSetup {
    number: number | null;
    needsSampleRate: boolean;
}

export interface CarrierOrder {
    enabled: boolean;
    number?: number;
    sampleRateHz?: number;
}

/** A command that takes the station down resolves just before it does. `connection.restarts` follows it from there. */
export interface MaintenanceControl {
    /** As of the last snapshot. */
    abilities(): MaintenanceAbilities;
    restart(): Promise<void>;
    shutDown(): Promise<void>;
    checkForUpdate(): Promise<UpdateCheck>;
    startUpdate(): Promise<void>;
    readUpdate(): Promise<UpdateProgress>;
    /** From 0 to 100, or null for a station with no panel. */
    readBrightness(): Promise<number | null>;
    setBrightness(percent: number): Promise<void>;
    readCarrierSetup(): Promise<CarrierSetup>;
    /** Saves the setting and restarts the station. */
    switchCarrier(order: CarrierOrder): Promise<void>;
}

export function compareVersions(current: string | null, latest: string | null): Omit<UpdateCheck, 'installable'> {
    const [running, offered] = [current, latest].map((version) => coerce(version, { includePrerelease: true }));
    if (!running || !offered) return { latest, verdict: 'unknown' };
    return { latest, verdict: offered.compare(running) > 0 ? 'available' : 'upToDate' };
}

import type { ConfigTable } from './config';
import type { Unsubscribe } from './events';
import type { Instant } from './identity';

export const INTEGRATION_KINDS = ['bot', 'paging', 'geoalarm', 'sip', 'weather', 'deskphone'] as const;
export type IntegrationKind = (typeof INTEGRATION_KINDS)[number];

/** `on` is for a service that keeps no link to report on. `notRunning` is switched on, yet not started. */
export const INTEGRATION_STATUSES = [
    'off',
    'on',
    'connecting',
    'connected',
    'sendOnly',
    'registered',
    'unregistered',
    'failed',
    'notRunning',
    'needsRestart',
    'unknown',
] as const;
export type IntegrationStatus = (typeof INTEGRATION_STATUSES)[number];

/**
 * What the config does with emergencies for the bot. With `notConfigured` the station also drops them after 5 s.
 * `unconfirmed` is a file that covers them, on a station that may have started with another.
 */
export const EMERGENCY_RELAYS = [
    'covered',
    'unconfirmed',
    'notConfigured',
    'excluded',
    'needsRestart',
    'unknown',
] as const;
export type EmergencyRelay = (typeof EMERGENCY_RELAYS)[number];

/** Whether the station's bot would report an emergency, or the first thing that stands in the way. */
export type EmergencyCover = EmergencyRelay | 'noBot' | 'off' | 'noToken' | 'noChats';

export interface GeoEvent {
    at: Instant | null;
    device: string;
    lat: number;
    lon: number;
    distanceM: number;
    inside: boolean;
    alarmed: boolean;
}

export interface Integration {
    kind: IntegrationKind;
    status: IntegrationStatus;
    /** By the keys of its config table. A key that is missing cannot be set here, and a secret is always empty. */
    settings: ConfigTable;
    /** The secret keys that have a value on the station. */
    secretsSet: readonly string[];
    lastError?: string | null;
    /** Paging and SIP. */
    server?: string | null;
    /** SIP. */
    activeCalls?: number | null;
    /** Bot. */
    emergencies?: EmergencyRelay | null;
    /** Geo alarms. Events are newest first. */
    positionsSeen?: number | null;
    events?: readonly GeoEvent[];
}

export type SaveOutcome =
    | 'saved'
    /** In effect now, and lost at the next restart. */
    | 'notStored'
    /** Stored, and in effect from the next restart. */
    | 'needsRestart'
    /** Saved, but the station reset other keys of the table and they could not be put back. */
    | 'othersReset';

export interface BotChat {
    id: number;
    name: string;
}

/** A token that is given stands in for the stored one, and is not saved. */
export interface BotControl {
    /** Gives the bot's username. */
    verify(token?: string): Promise<string>;
    findChats(token?: string): Promise<BotChat[]>;
    /** Rejects unless at least one chat got the message. */
    sendTest(chats: readonly number[], token?: string): Promise<{ sent: number; failure: string | null }>;
}

export const MAX_PAGE_LENGTH = 80;

export interface OutgoingPage {
    text: string;
    callsigns: readonly string[];
    groups: readonly string[];
    emergency: boolean;
}

export interface Page {
    at: Instant | null;
    direction: 'in' | 'out';
    callsign: string;
    recipient: string;
    text: string;
}

export interface PagingControl {
    send(page: OutgoingPage): Promise<void>;
    /** Newest first. */
    readLog(): Promise<Page[]>;
    clearLog(): Promise<void>;
    /** Only where the station announces each page. */
    onPage?(listener: () => void): Unsubscribe;
}

export interface IntegrationControl {
    /** Null when this station does not have it. */
    read(kind: IntegrationKind): Promise<Integration | null>;
    /** Keys that are left out keep their value. */
    save(kind: IntegrationKind, changes: ConfigTable): Promise<SaveOutcome>;
    bot: BotControl;
    paging: PagingControl;
}

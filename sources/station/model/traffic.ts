import type { Gssi, Instant, Issi } from './identity';

export const MAX_SDS_LENGTH = 140;
/** A received text is cut here, at four times what one SDS can carry. */
export const MAX_RECEIVED_LENGTH = 1000;
/** The station's own identity in messages. */
export const STATION_ISSI = 9999;

/** Something that the app may see live, find in the station's log, or both. */
export interface Occurrence {
    /** The same when a live event is repeated with news. A station without ids gets new ones at each read of its log. */
    id: string;
    at: Instant;
    /** Equal live and in the log. Identical occurrences share it. */
    fingerprint: string;
    /** Milliseconds on the station's own clock. The log's never shift; a live one has only about the right time of day. */
    stationTime: number;
    isFromLog: boolean;
    /** The station's clock was wrong or was changed, so `at` is an estimate. */
    isRoughlyDated?: boolean;
}

export const HEARD_ACTIVITIES = ['groupCall', 'individualCall', 'sds'] as const;

/** One transmission. */
export interface Heard extends Occurrence {
    issi: Issi;
    activity: (typeof HEARD_ACTIVITIES)[number];
    to: number | null;
    toGroup: boolean;
    durationS: number | null;
}

export const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

export interface LogLine {
    at: Instant;
    /** The station's own time, where `at` can differ between two reads of the line. */
    stamp?: string;
    level: LogLevel;
    source: string | null;
    text: string;
}

export const MESSAGE_STATUSES = ['queued', 'sent', 'delivered', 'failed'] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];
export const MESSAGE_CONTENTS = ['text', 'position', 'deliveryReport', 'status', 'data'] as const;

export interface Message extends Occurrence {
    from: Issi;
    to: number;
    toGroup: boolean;
    direction: 'in' | 'out';
    content: (typeof MESSAGE_CONTENTS)[number];
    /** Empty unless the content is text. */
    text: string;
    /** Where the station decodes position reports. */
    position: { lat: number; lon: number } | null;
    /** Null for an incoming message. */
    status: MessageStatus | null;
}

export interface MessagePage {
    /** Newest first. */
    messages: readonly Message[];
    /** Asks for the next older page, if there is one. */
    older: string | null;
}

export const BROADCAST_STATES = ['pending', 'sending', 'done', 'cancelled', 'failed'] as const;

export interface Broadcast {
    id: string;
    text: string;
    /** Null is all radios. */
    talkgroup: Gssi | null;
    state: (typeof BROADCAST_STATES)[number];
    createdAt: Instant | null;
    /** On a carousel. A null total repeats until it is cancelled. */
    repeats: { sent: number; total: number | null } | null;
}

export type NewBroadcast = { text: string; talkgroup: Gssi } | { text: string; repeats: number | null };

export type TrafficEvent =
    /** It comes again once its duration is known. */
    | { type: 'heard'; heard: Heard }
    | { type: 'log'; line: LogLine }
    /** What the station still remembers, oldest first. Follows each snapshot. */
    | { type: 'backlog'; heard: readonly Heard[]; lines: readonly LogLine[] }
    /** The times given since the snapshot were wrong. Reading the station's logs again gives the right ones. */
    | { type: 'backlog.misdated' }
    /** It comes again when its status changes. */
    | { type: 'message'; message: Message };

export interface MessageControl {
    send(to: Issi, text: string): Promise<void>;
    page(older?: string): Promise<MessagePage>;
}

export interface BroadcastControl {
    /** Oldest first. */
    list(): Promise<Broadcast[]>;
    add(broadcast: NewBroadcast): Promise<void>;
    cancel(id: string): Promise<void>;
}

/** A carousel's entry can be stopped between its rounds. */
export function canCancel({ state, repeats }: Broadcast): boolean {
    return state === 'pending' || (state === 'sending' && repeats !== null);
}

import type { Gssi, Instant, Issi } from './identity';

export const MAX_SDS_LENGTH = 140;

export interface Heard {
    issi: Issi;
    activity: 'groupCall' | 'individualCall' | 'sds';
    /** A talkgroup for a group call, and otherwise whatever was addressed. */
    destination: number | null;
    at: Instant;
    durationS: number | null;
}

export const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

export interface LogLine {
    at: Instant;
    level: LogLevel;
    source: string | null;
    text: string;
}

export type MessageStatus = 'queued' | 'sent' | 'delivered' | 'failed';

export interface Message {
    /** The station's id where it has them. Otherwise the driver's, which only `message.status` can rely on. */
    id: string;
    /** Equal for a message seen live and for the same one in the station's log. Identical messages share it. */
    fingerprint: string;
    /** The station's own unconverted time, which never shifts between reads. Null if seen only live. */
    stationTime: string | null;
    from: Issi;
    to: number;
    toGroup: boolean;
    direction: 'in' | 'out';
    content: 'text' | 'position' | 'deliveryReport' | 'status' | 'data';
    text: string;
    at: Instant;
    /** Null for an incoming message. */
    status: MessageStatus | null;
}

export interface MessagePage {
    /** Newest first. */
    messages: readonly Message[];
    /** Asks for the next older page, if there is one. */
    older: string | null;
}

export interface Broadcast {
    id: string;
    text: string;
    /** Null is all radios. */
    talkgroup: Gssi | null;
    state: 'pending' | 'sending' | 'done' | 'cancelled' | 'failed';
    createdAt: Instant | null;
    /** On a carousel. A null total repeats until it is cancelled. */
    repeats: { sent: number; total: number | null } | null;
}

export type NewBroadcast = { text: string; talkgroup: Gssi } | { text: string; repeats: number };

export type TrafficEvent =
    /** One per transmission. It comes again, with the same `issi` and `at`, once its duration is known. */
    | { type: 'heard'; heard: Heard }
    /** What the station still remembers, oldest first. Follows each snapshot. */
    | { type: 'heard.backlog'; entries: readonly Heard[] }
    | { type: 'log'; line: LogLine }
    /** What the station still remembers, oldest first. Follows each snapshot. */
    | { type: 'log.backlog'; lines: readonly LogLine[] }
    | { type: 'message'; message: Message }
    | { type: 'message.status'; id: string; status: MessageStatus };

export interface MessageControl {
    send(to: Issi, text: string): Promise<void>;
    page(older?: string): Promise<MessagePage>;
}

export interface BroadcastControl {
    list(): Promise<Broadcast[]>;
    add(broadcast: NewBroadcast): Promise<void>;
    cancel(id: string): Promise<void>;
}

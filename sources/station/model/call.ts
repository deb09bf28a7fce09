import type { Gssi, Instant, Issi } from './identity';

export const EMERGENCY_PRIORITY = 15;
export const TIMESLOTS = [1, 2, 3, 4] as const;
/** On the main carrier this timeslot is the control channel. */
export const CONTROL_TIMESLOT = 1;

export interface Slot {
    /** Null is the main carrier, on a station that does not number its carriers. */
    carrier: number | null;
    timeslot: number;
}

export interface Call {
    /** Stays the same across reconnects, and differs from that of any earlier call. */
    id: string;
    kind: 'group' | 'individual';
    state: 'setup' | 'active';
    caller: Issi | null;
    talkgroup: Gssi | null;
    peer: Issi | null;
    speaker: Issi | null;
    /** A duplex call takes two. */
    slots: readonly Slot[];
    priority: number | null;
    startedAt: Instant;
}

export type CallEvent =
    /** The call as it now is: at its start, and again on each change of speaker or state. */
    { type: 'call'; call: Call } | { type: 'call.ended'; id: string };

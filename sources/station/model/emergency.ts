import type { Call } from './call';
import type { Instant, Issi } from './identity';
import type { Position } from './radio';

export const END_REASONS = ['cleared', 'radio', 'timeout', 'callEnded', 'unknown'] as const;

export interface EmergencyEnd {
    at: Instant;
    /** `cleared` is any operator's Clear, and `radio` is the radio's own all-clear. */
    reason: (typeof END_REASONS)[number];
    /** The station's own mark for this ending, on a station that can forget a start before its end. */
    ref?: string;
}

/** An emergency as the station reports it. A radio has at most one alarm at a time. */
export interface Emergency {
    issi: Issi;
    /** The station's own mark for it. Unlike `at`, it is the same each time it is read. */
    ref: string | null;
    at: Instant;
    position: Position | null;
    /** Whom the radio called at emergency priority. Null for an alarm. */
    call: Pick<Call, 'talkgroup' | 'peer'> | null;
    /** Null while it is active. A snapshot also lists the ended ones that the station remembers, oldest first. */
    end: EmergencyEnd | null;
}

export type EmergencyEvent =
    /** The emergency as it now is: at its start, and again when more is known about it. */
    | { type: 'emergency'; emergency: Emergency }
    /** The end of an alarm. It comes again if the reason becomes known later. */
    | { type: 'emergency.ended'; issi: Issi; end: EmergencyEnd };

export interface EmergencyControl {
    clear(issi: Issi): Promise<void>;
    /** Raises one now. Only a simulated station has this. */
    simulate?(): Promise<void>;
}

/** Where an emergency comes from. A radio's alarms and its calls are told apart, since it can have both at once. */
export function sourceOf({ issi, call }: { issi: Issi | null; call: Emergency['call'] }): string {
    return `${issi} ${call ? 'call' : 'alarm'}`;
}

import type { Instant, Issi } from './identity';
import type { Position } from './radio';

/** An emergency as the station reports it. A radio has at most one at a time. */
export interface Emergency {
    issi: Issi;
    at: Instant;
    position: Position | null;
}

export interface EmergencyEnd {
    at: Instant;
    /** `cleared` is any operator's Clear, and `radio` is the radio's own all-clear. */
    reason: 'cleared' | 'radio' | 'timeout' | 'unknown';
}

export interface PastEmergency extends Emergency {
    end: EmergencyEnd;
}

export type EmergencyEvent =
    | { type: 'emergency'; emergency: Emergency }
    | { type: 'emergency.ended'; issi: Issi; end: EmergencyEnd }
    /** The ended emergencies that the station still remembers, oldest first. Follows each snapshot. */
    | { type: 'emergency.backlog'; emergencies: readonly PastEmergency[] };

export interface EmergencyControl {
    clear(issi: Issi): Promise<void>;
    /** Raises one now. Only a simulated station has this. */
    simulate?(): Promise<void>;
}

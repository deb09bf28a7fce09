import type { Gssi, Instant, Issi } from './identity';

export interface Radio {
    issi: Issi;
    /** Attached talkgroups, ascending. */
    talkgroups: readonly Gssi[];
    /** The talkgroup the radio last spoke on. */
    selectedTalkgroup: Gssi | null;
    energySaving: boolean;
    registeredAt: Instant | null;
}

export type SignalUnit = 'dBm' | 'dBFS';

export interface Signal {
    value: number;
    unit: SignalUnit;
    at: Instant;
}

export interface Position {
    lat: number;
    lon: number;
    at: Instant;
}

/** A DGNA: adding a talkgroup to a radio, or removing one, over the air. */
export interface Regroup {
    issi: Issi;
    talkgroup: Gssi;
    action: 'add' | 'remove';
    /** What the radio's display calls the talkgroup. */
    name?: string;
}

/** What the radio made of a regroup that the station accepted. */
export interface RegroupProgress extends Regroup {
    stage: 'waiting' | 'confirmed' | 'refused';
    at: Instant;
}

export type RadioEvent =
    /** The radio as it now is, whether new or already known. */
    | { type: 'radio'; radio: Radio }
    | { type: 'radio.left'; issi: Issi }
    | { type: 'radio.signal'; issi: Issi; signal: Signal }
    | { type: 'radio.position'; issi: Issi; position: Position }
    | { type: 'regroup'; progress: RegroupProgress }
    | { type: 'talkgroup.named'; talkgroup: Gssi; name: string };

export interface RadioControl {
    kick(issi: Issi): Promise<void>;
    /** Resolves when the station accepts it; the radio's answer follows as a `regroup` event. */
    regroup(regroup: Regroup): Promise<void>;
}

export function isRedundant(regroup: Regroup, radio: Radio): boolean {
    return radio.talkgroups.includes(regroup.talkgroup) === (regroup.action === 'add');
}

import type { Emergency, EmergencyEnd } from '@/station/model/emergency';
import { identitySchema, type Issi } from '@/station/model/identity';

/** Each happening is logged by the radio stack, and once more in a summary that only snapshots carry. */
export type EmergencyLine =
    | { type: 'start'; issi: Issi; isSummary: boolean; call: Emergency['call']; callNumber?: string }
    | { type: 'end'; issi: Issi; isSummary: boolean; reason: EmergencyEnd['reason'] }
    | { type: 'callEnd'; callNumber?: string };

// All are anchored, because other lines quote what people typed.
const STARTS = [
    /^EMERGENCY: ISSI (?<issi>\d+) entered emergency/,
    /^EMERGENCY (?<summary>raised) by ISSI (?<issi>\d+)/,
    /^CMCE: EMERGENCY \w+ call set-up from ISSI (?<issi>\d+) to (GSSI (?<talkgroup>\d+)|ISSI (?<peer>\d+))/,
    /^EMERGENCY \w+ call (?<number>\d+) (?<summary>started): (?<issi>\d+) -> (GSSI (?<talkgroup>\d+)|(?<peer>\d+))/,
];
const ENDS = [
    /^EMERGENCY: ISSI (?<issi>\d+) cleared \((?<reason>.*)\)$/,
    /^EMERGENCY (?<summary>cleared) for ISSI (?<issi>\d+)/,
];
const CALL_ENDS = [/^(Group|P2P) call (?<number>\d+) ended/];

const REASONS = new Map<string | undefined, EmergencyEnd['reason']>([
    ['operator clear', 'cleared'],
    ['operator clear (all)', 'cleared'],
    ['non-emergency status', 'radio'],
    ['timeout', 'timeout'],
]);

const identityOf = (digits?: string): number | null => identitySchema.safeParse(Number(digits)).data ?? null;

function fieldsOf(patterns: RegExp[], text: string): Record<string, string | undefined> | undefined {
    return patterns.find((pattern) => pattern.test(text))?.exec(text)?.groups;
}

export function readEmergencyLine(text: string): EmergencyLine | null {
    const start = fieldsOf(STARTS, text);
    const caller = start && identityOf(start.issi);
    if (caller) {
        const { summary, number, talkgroup, peer } = start;
        const call = talkgroup || peer ? { talkgroup: identityOf(talkgroup), peer: identityOf(peer) } : null;
        return { type: 'start', issi: caller, isSummary: Boolean(summary), call, callNumber: number };
    }
    const end = fieldsOf(ENDS, text);
    const issi = end && identityOf(end.issi);
    if (issi) {
        const reason = REASONS.get(end.reason) ?? 'unknown';
        return { type: 'end', issi, isSummary: Boolean(end.summary), reason };
    }
    const callEnd = fieldsOf(CALL_ENDS, text);
    return callEnd ? { type: 'callEnd', callNumber: callEnd.number } : null;
}

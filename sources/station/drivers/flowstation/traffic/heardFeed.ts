import { timeTransmissions } from '@/station/link/transmissions';
import type { Gssi, Issi } from '@/station/model/identity';
import type { Heard } from '@/station/model/traffic';
import type { FlowFrame, FlowWire } from '../frames';
import { timeOfDay } from '../stationClock';

type WireCall = FlowFrame<'call_started'>;

const ACTIVITIES = { call_group: 'groupCall', call_individual: 'individualCall', sds: 'sds' } as const;
/** How long after a call's start its caller can be given the floor. An individual call rings first. */
const FLOOR_WITHIN_MS = { groupCall: 1000, individualCall: 30_000 };

/** The station lists a caller twice: when the call starts, and when it grants the floor. */
function isFloorGrant(heard: Heard, start: Heard | undefined): boolean {
    if (heard.activity === 'sds' || heard.fingerprint !== start?.fingerprint) return false;
    return heard.at - start.at <= FLOOR_WITHIN_MS[heard.activity];
}

/** The list names no calls, and those on different timeslots interleave. So a call is known by its parties. */
function withoutFloorGrants(oldestFirst: Heard[]): Heard[] {
    const starts = new Map<string, Heard | undefined>();
    return oldestFirst.filter((heard) => {
        if (heard.activity === 'sds') return true;
        const parties = String(heard.toGroup ? heard.to : [heard.issi, heard.to].sort());
        const isGrant = isFloorGrant(heard, starts.get(parties));
        starts.set(parties, isGrant ? undefined : heard);
        return !isGrant;
    });
}

function entryOf(call: WireCall, issi: Issi): FlowFrame<'last_heard'> {
    const otherParty = issi === call.called_issi ? call.caller_issi : call.called_issi;
    return { issi, activity: `call_${call.call_type}`, dest: call.gssi ?? otherParty ?? 0 };
}

/** Turns frames into one `heard` per transmission, and gives the reader of a snapshot's list. */
export function translateHeardFrames(
    { clock, emit, frames }: FlowWire,
    newId: () => string,
): (snapshot: FlowFrame<'snapshot'>) => Heard[] {
    const transmissions = timeTransmissions<number>((heard) => emit({ type: 'heard', heard }));
    let calls = new Map<number, { call: WireCall; start?: Heard }>();
    /** An SDS entry does not say whether its destination is one. */
    let talkgroups = new Set<Gssi>();

    const toHeard = ({ issi, activity, dest }: FlowFrame<'last_heard'>): Heard => ({
        id: newId(),
        at: Date.now(),
        fingerprint: `${activity} ${issi} ${dest}`,
        stationTime: clock.wallTime(),
        isFromLog: false,
        issi,
        activity: ACTIVITIES[activity],
        to: dest || null,
        toGroup: activity === 'sds' ? talkgroups.has(dest) : activity === 'call_group',
        durationS: null,
    });

    frames.on('call_started', (call) => {
        // The first events can repeat what the snapshot held.
        if (calls.get(call.call_id)?.call.caller_issi === call.caller_issi) return;
        const start = call.caller_issi === null ? undefined : toHeard(entryOf(call, call.caller_issi));
        calls.set(call.call_id, { call, start });
        if (start) transmissions.begin(call.call_id, start);
    });
    frames.on('speaker_changed', ({ call_id, speaker_issi }) => {
        const { call, start } = calls.get(call_id) ?? {};
        if (!call || speaker_issi === null) return;
        const heard = toHeard(entryOf(call, speaker_issi));
        calls.set(call_id, { call });
        if (!isFloorGrant(heard, start)) transmissions.begin(call_id, heard);
    });
    frames.on('call_ended', ({ call_id }) => {
        calls.delete(call_id);
        transmissions.end(call_id);
    });
    frames.on('sds_log', ({ is_group, dest_issi }) => is_group && talkgroups.add(dest_issi));
    frames.on('last_heard', (entry) => emit({ type: 'heard', heard: toHeard(entry) }));
    frames.on('snapshot', (snapshot) => {
        transmissions.forget();
        calls = new Map(snapshot.calls.map((call) => [call.call_id, { call }]));
        talkgroups = new Set(snapshot.ms.flatMap((radio) => radio.groups));
    });

    return ({ last_heard }) =>
        withoutFloorGrants(
            clock.dateEntries([...last_heard].reverse()).map(({ ts, at, ...entry }) => ({
                ...toHeard(entry),
                at,
                stationTime: timeOfDay(ts),
                isFromLog: true,
                isRoughlyDated: clock.isInDoubt(),
            })),
        );
}

import type { Call } from '@/station/model/call';
import { secondsSince } from './fields';
import type { FlowServer } from './flowServer';

const FIRST_CALL_NUMBER = 4;
const LAST_CALL_NUMBER = 16_383;

function lastHeardOf(call: Call): { activity: string; dest: number | null; issi: number | null } {
    const issi = call.speaker ?? call.caller;
    return {
        activity: `call_${call.kind}`,
        dest: call.talkgroup ?? (issi === call.peer ? call.caller : call.peer),
        issi,
    };
}

function slotOf({ slots: [slot] }: Call): object {
    return { carrier_num: slot?.carrier, ts: slot?.timeslot };
}

function sharedFields(call: Call): object {
    return { call_type: call.kind, caller_issi: call.caller, priority: call.priority, ...slotOf(call) };
}

function peerFields({ kind, peer, slots: [own, other] }: Call): object {
    return {
        called_issi: peer ?? 0,
        simplex: kind === 'individual' && !other,
        peer_carrier_num: other && other.carrier !== own?.carrier ? other.carrier : null,
        peer_ts: other?.timeslot ?? null,
    };
}

function summaryOf({ kind, caller, talkgroup, peer }: Call, number: number): string {
    const [label, target] = kind === 'group' ? ['Group', `GSSI ${talkgroup}`] : ['P2P', peer];
    return `${label} call ${number} started: ${caller} -> ${target}`;
}

export function serveCalls({ audience, journal, simulator: { calls, events, power } }: FlowServer): void {
    const numbers = new Map<string, number>();
    let next = FIRST_CALL_NUMBER;

    audience.addToSnapshot(() => ({
        calls: [...calls.active.values()].map((call) => ({
            call_id: numbers.get(call.id),
            gssi: call.talkgroup ?? 0,
            active_speaker: call.speaker,
            started_secs_ago: secondsSince(call.startedAt),
            ...sharedFields(call),
            ...peerFields(call),
        })),
    }));

    events.on('call', ({ call }) => {
        const last_heard = lastHeardOf(call);
        if (!numbers.has(call.id)) {
            numbers.set(call.id, next);
            const parties = call.kind === 'group' ? { gssi: call.talkgroup } : peerFields(call);
            audience.send({ call_id: next, ...sharedFields(call), ...parties, last_heard, type: 'call_started' });
            journal.summarise('INFO', summaryOf(call, next));
            next = (next % LAST_CALL_NUMBER) + 1;
        }
        if (call.speaker === null) return;
        const floor = { call_id: numbers.get(call.id), speaker_issi: call.speaker, ...slotOf(call) };
        audience.send({ ...floor, last_heard, type: 'speaker_changed' });
    });
    events.on('call.ended', ({ id }) => {
        audience.send({ call_id: numbers.get(id), type: 'call_ended' });
        numbers.delete(id);
    });
    power.on('halt', () => {
        numbers.clear();
        next = FIRST_CALL_NUMBER;
    });
}

import type { Call, Slot } from '@/station/model/call';
import type { FlowFrame, FlowWire } from './frames';

type WireCall = FlowFrame<'call_started'>;

/** Two starts this close are one call: ages come in whole seconds and frames can be late. */
const SAME_START_MS = 10_000;

function slotsOf(wire: WireCall): Slot[] {
    const slots: Slot[] = [];
    if (wire.ts !== null) slots.push({ carrier: wire.carrier_num, timeslot: wire.ts });
    if (wire.peer_ts !== null)
        slots.push({ carrier: wire.peer_carrier_num ?? wire.carrier_num, timeslot: wire.peer_ts });
    return slots;
}

/** The station's call numbers wrap and start again with each run, so the id holds the start as well. */
function toCall(wire: WireCall, known: Call | undefined): Call {
    const startedAt = Date.now() - wire.started_secs_ago * 1000;
    const isKnown = known?.caller === wire.caller_issi && Math.abs(known.startedAt - startedAt) < SAME_START_MS;
    return {
        id: isKnown ? known.id : `${wire.call_id}-${startedAt}`,
        startedAt: isKnown ? known.startedAt : startedAt,
        kind: wire.call_type,
        state: 'active',
        caller: wire.caller_issi,
        talkgroup: wire.gssi,
        peer: wire.called_issi,
        speaker: wire.active_speaker ?? (wire.call_type === 'group' ? wire.caller_issi : null),
        slots: slotsOf(wire),
        priority: wire.priority,
    };
}

/** Translates call frames, and gives the reader of a snapshot's calls. */
export function translateCallFrames({ frames, emit }: FlowWire): (snapshot: FlowFrame<'snapshot'>) => Call[] {
    let calls = new Map<number, Call>();

    function report(number: number, call: Call): void {
        calls.set(number, call);
        emit({ type: 'call', call });
    }

    function end(number: number): void {
        const call = calls.get(number);
        calls.delete(number);
        if (call) emit({ type: 'call.ended', id: call.id });
    }

    frames.on('call_started', (wire) => {
        const known = calls.get(wire.call_id);
        const call = toCall(wire, known);
        if (call.id === known?.id) return;
        end(wire.call_id);
        report(wire.call_id, call);
    });
    frames.on('speaker_changed', ({ call_id, speaker_issi }) => {
        const call = calls.get(call_id);
        if (call && call.speaker !== speaker_issi) report(call_id, { ...call, speaker: speaker_issi });
    });
    frames.on('call_ended', ({ call_id }) => end(call_id));

    return (snapshot) => {
        calls = new Map(snapshot.calls.map((wire) => [wire.call_id, toCall(wire, calls.get(wire.call_id))]));
        return [...calls.values()];
    };
}

import { sourceOf, type Emergency, type EmergencyEnd } from '@/station/model/emergency';
import type { Issi } from '@/station/model/identity';
import type { FlowWire } from '../frames';
import { readEmergencyLine } from './logLines';
import { toEmergency, toEmergencyCall } from './snapshot';

/**
 * A frame says that an emergency began or ended. Only its log line tells it from the radio's others, or says why it
 * ended. The two come from different threads, so either can be first.
 */
export function translateEmergencyFrames({ frames, events, emit }: FlowWire): void {
    const active = new Map<string, Emergency>();
    const earlyRefs = new Map<string, string>();
    const earlyEnds = new Map<Issi, EmergencyEnd>();
    const callSources = new Map<number, string>();

    function report(emergency: Emergency): void {
        const source = sourceOf(emergency);
        const marked = { ...emergency, ref: earlyRefs.get(source) ?? null };
        earlyRefs.delete(source);
        active.set(source, marked);
        emit({ type: 'emergency', emergency: marked });
    }

    function noteRef(source: string, ref: string): void {
        const known = active.get(source);
        if (known?.ref !== ref) earlyRefs.set(source, ref);
        if (known?.ref === null) report(known);
    }

    function noteEnd(issi: Issi, end: EmergencyEnd): void {
        if (active.has(sourceOf({ issi, call: null }))) earlyEnds.set(issi, end);
        else emit({ type: 'emergency.ended', issi, end });
    }

    events.on('snapshot', ({ snapshot }) => {
        [active, earlyRefs, earlyEnds, callSources].forEach((map) => map.clear());
        const alarms = snapshot.emergencies.filter(({ call, end }) => !call && !end);
        alarms.forEach((alarm) => active.set(sourceOf(alarm), alarm));
    });

    frames.on('log', ({ ts, msg }) => {
        const line = msg.includes('EMERGENCY') ? readEmergencyLine(msg) : null;
        if (line?.type === 'start') noteRef(sourceOf(line), ts);
        if (line?.type === 'end') noteEnd(line.issi, { at: Date.now(), reason: line.reason, ref: ts });
    });

    frames.on('emergency_added', (frame) => report(toEmergency(frame)));
    frames.on('emergency_removed', ({ issi }) => {
        active.delete(sourceOf({ issi, call: null }));
        noteEnd(issi, earlyEnds.get(issi) ?? { at: Date.now(), reason: 'unknown' });
        earlyEnds.delete(issi);
    });

    frames.on('call_started', (frame) => {
        const emergency = toEmergencyCall(frame);
        if (!emergency || callSources.has(frame.call_id)) return;
        callSources.set(frame.call_id, sourceOf(emergency));
        report(emergency);
    });
    frames.on('call_ended', ({ call_id }) => {
        const source = callSources.get(call_id);
        callSources.delete(call_id);
        if (source) active.delete(source);
    });
}

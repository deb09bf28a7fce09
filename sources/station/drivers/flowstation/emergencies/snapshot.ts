import { EMERGENCY_PRIORITY } from '@/station/model/call';
import { sourceOf, type Emergency } from '@/station/model/emergency';
import type { Instant } from '@/station/model/identity';
import type { FlowFrame, FlowWire } from '../frames';
import { readEmergencyLine, type EmergencyLine } from './logLines';

type Dated<Type> = Extract<EmergencyLine, { type: Type }> & { ts: string; at: Instant };
type Logged = Emergency & { callNumber?: string };

export function toEmergency({ issi, started_secs_ago }: FlowFrame<'emergency_added'>): Emergency {
    return { issi, ref: null, at: Date.now() - started_secs_ago * 1000, position: null, call: null, end: null };
}

/** Gives null for an ordinary call. */
export function toEmergencyCall(frame: FlowFrame<'call_started'>): Emergency | null {
    const { caller_issi: issi, gssi: talkgroup, called_issi: peer, priority, started_secs_ago } = frame;
    if (issi === null || priority !== EMERGENCY_PRIORITY) return null;
    return { ...toEmergency({ issi, started_secs_ago }), call: { talkgroup, peer } };
}

function noteStart(logged: Logged[], { issi, call, callNumber, isSummary, ts, at }: Dated<'start'>): void {
    const open = logged.findLast((other) => sourceOf(other) === sourceOf({ issi, call }));
    const facts = isSummary ? { callNumber } : { ref: ts };
    if (open && !open.end && (isSummary || open.ref === null)) Object.assign(open, facts);
    else logged.push({ issi, call, at, ref: null, position: null, end: null, ...facts });
}

function noteEnd(logged: Logged[], { issi, reason, isSummary, ts, at }: Dated<'end'>): void {
    const alarm = logged.findLast((other) => other.issi === issi && !other.call);
    const end = { at, reason, ref: ts };
    if (alarm && (!alarm.end || alarm.end.reason === 'unknown')) alarm.end = end;
    // Its start has left the log.
    else if (!isSummary) logged.push({ issi, call: null, at, ref: null, position: null, end });
}

function readLog(lines: readonly { ts: string; msg: string; at: Instant }[]): Emergency[] {
    const logged: Logged[] = [];
    for (const { ts, msg, at } of lines) {
        const line = readEmergencyLine(msg);
        if (line?.type === 'start') noteStart(logged, { ...line, ts, at });
        if (line?.type === 'end') noteEnd(logged, { ...line, ts, at });
        if (line?.type !== 'callEnd') continue;
        const call = logged.find(({ callNumber, end }) => callNumber === line.callNumber && !end);
        if (call) call.end = { at, reason: 'callEnded', ref: ts };
    }
    return logged.map(({ callNumber: _callNumber, ...emergency }) => emergency);
}

/** The emergencies that are over, from the snapshot's log, and then the active ones. */
export function emergenciesOf(snapshot: FlowFrame<'snapshot'>, { clock, isStandingBy }: FlowWire): Emergency[] {
    const logged = readLog(clock.dateEntries(snapshot.log));
    const listed = [
        ...snapshot.emergencies.map(toEmergency),
        ...snapshot.calls.flatMap((call) => toEmergencyCall(call) ?? []),
    ];
    const starts = listed.map((active) => {
        const latest = logged.findLast((other) => sourceOf(other) === sourceOf(active));
        return latest?.end ? undefined : latest;
    });

    // A call that the station could not set up has no ending, but someone did call for help.
    const ended = logged
        .filter((emergency) => (emergency.end || emergency.call) && !starts.includes(emergency))
        .map((emergency): Emergency => ({
            ...emergency,
            end: emergency.end ?? { at: emergency.at, reason: 'callEnded' },
        }));
    // A station in standby can neither hear an emergency nor end one.
    const end: Emergency['end'] = isStandingBy() ? { at: Date.now(), reason: 'unknown' } : null;
    return [...ended, ...listed.map((active, index) => ({ ...active, end, ref: starts[index]?.ref ?? null }))];
}

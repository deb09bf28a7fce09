import type { StationCore } from '@/station/core';
import { supersedes } from '@/station/link/positions';
import { EMERGENCY_PRIORITY, type Call } from '@/station/model/call';
import type { Issi } from '@/station/model/identity';
import type { Episode } from './episode';
import { needsAttention, type Incident, type IncidentEnd } from './incident';
import type { KeptLedger } from './keptLedger';
import { amend, noteEnd, noteEpisode, reconcile } from './ledger';

type Report = Omit<Episode, 'id' | 'lastPosition' | 'clockLead' | 'isLive'>;

const readClockLead = (): number => Math.round(Date.now() - performance.now());
const isEmergencyCall = ({ priority }: Call): boolean => (priority ?? 0) >= EMERGENCY_PRIORITY;

function toReport({ caller, speaker, talkgroup, peer, startedAt }: Call): Report {
    return { issi: caller ?? speaker, ref: null, at: startedAt, position: null, call: { talkgroup, peer }, end: null };
}

/** Enters the station's alarms, priority calls and positions in the ledger. `clearing` holds the Clears under way. */
export function feedLedger(core: StationCore, { change }: KeptLedger, clearing: ReadonlySet<Issi>): void {
    const { events } = core.driver;
    let calls = new Map<string, Report>();

    function toEpisode(report: Report, isLive: boolean): Episode {
        const lastPosition = report.issi === null ? null : (core.live.positions.getState().get(report.issi) ?? null);
        return { ...report, id: core.newId(), lastPosition, clockLead: readClockLead(), isLive };
    }

    function begin(report: Report): void {
        const episode = toEpisode(report, true);
        change((ledger) => noteEpisode(ledger, episode));
    }

    function finish({ issi, call }: Pick<Report, 'issi' | 'call'>, end: IncidentEnd): void {
        const clockLead = readClockLead();
        change((ledger) => noteEnd(ledger, { issi, call }, end, clockLead));
    }

    events.on('snapshot', ({ snapshot }) => {
        const urgent = snapshot.calls.filter(isEmergencyCall);
        calls = new Map(urgent.map((call) => [call.id, calls.get(call.id) ?? toReport(call)]));
        const episodes = [...snapshot.emergencies, ...calls.values()].map((report) => toEpisode(report, false));
        const at = Date.now();
        change((ledger) => reconcile(ledger, episodes, at));
    });
    events.on('emergency', ({ emergency }) => begin(emergency));
    events.on('emergency.ended', ({ issi, end }) => {
        finish({ issi, call: null }, clearing.has(issi) ? { ...end, reason: 'clearedHere' } : end);
    });

    events.on('call', ({ call }) => {
        if (!isEmergencyCall(call) || calls.has(call.id)) return;
        const report = toReport(call);
        calls.set(call.id, report);
        begin(report);
    });
    events.on('call.ended', ({ id }) => {
        const report = calls.get(id);
        calls.delete(id);
        if (!report || [...calls.values()].some(({ issi }) => issi === report.issi)) return;
        finish(report, { at: Date.now(), reason: 'callEnded' });
    });

    events.on('radio.position', ({ issi, position }) => {
        const isNewsFor = (incident: Incident): boolean =>
            incident.issi === issi && needsAttention(incident) && supersedes(position, incident.lastPosition);
        change((ledger) => amend(ledger, isNewsFor, { lastPosition: position }));
    });
}

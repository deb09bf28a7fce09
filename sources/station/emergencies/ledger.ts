import { compact, partition, takeRight } from 'es-toolkit';
import { sourceOf } from '@/station/model/emergency';
import { hasSameSource, isEarlier, isRepeat, isRetold, isWithin, type Episode, type Source } from './episode';
import { isActive, type Incident, type IncidentEnd } from './incident';

/** Everything known about a station's emergencies. Each change is a pure function, so it can be made again. */
export interface Ledger {
    /** The one heard of last comes first, whatever the clocks said. */
    incidents: readonly Incident[];
    /** The station's marks that are dealt with. They outlive their incidents, so that none is recovered twice. */
    marks: readonly string[];
}

export const MAX_INCIDENTS = 1000;
const MAX_MARKS = 1000;

function marksOf(source: Source, ref: string | null, end: IncidentEnd | null): string[] {
    return compact([ref && `${sourceOf(source)} from ${ref}`, end?.ref && `${sourceOf(source)} until ${end.ref}`]);
}

function withMarks(ledger: Ledger, marks: string[]): Ledger {
    const fresh = marks.filter((mark) => !ledger.marks.includes(mark));
    return fresh.length === 0 ? ledger : { ...ledger, marks: takeRight([...ledger.marks, ...fresh], MAX_MARKS) };
}

function latestFrom({ incidents }: Ledger, source: Source): Incident | undefined {
    return incidents.find((incident) => hasSameSource(incident, source));
}

export function amend(ledger: Ledger, applies: (incident: Incident) => boolean, change: Partial<Incident>): Ledger {
    if (!ledger.incidents.some(applies)) return ledger;
    return { ...ledger, incidents: ledger.incidents.map((each) => (applies(each) ? { ...each, ...change } : each)) };
}

function toIncident({ ref, isLive: _isLive, ...episode }: Episode): Incident {
    const latest = { ref, at: episode.at };
    return { ...episode, latest, episodes: 1, wasMissed: episode.end !== null, isAcknowledged: false, alertsGiven: 0 };
}

function withRoom({ incidents }: Ledger): readonly Incident[] {
    if (incidents.length < MAX_INCIDENTS) return incidents;
    const spare = incidents.findLast(({ isAcknowledged }) => isAcknowledged) ?? incidents.findLast(({ end }) => end);
    return incidents.filter((incident) => incident !== spare);
}

function betterEnd(known: IncidentEnd | null, told: IncidentEnd): IncidentEnd {
    return !known || known.reason === 'unknown' || known.reason === 'unseen' ? told : { ref: told.ref, ...known };
}

function retell(incident: Incident, episode: Episode): Partial<Incident> {
    const { at, end, isLive } = episode;
    const latest = { ...incident.latest, ref: episode.ref ?? incident.latest.ref };
    const facts = { latest, position: episode.position ?? incident.position };
    // A late frame cannot bring an ended emergency back, but a snapshot has the last word.
    if (!end) return isLive ? facts : { ...facts, end, isAcknowledged: false };
    const isRedated = isLive && incident.wasMissed;
    if (isRedated) return { ...facts, at: incident.at + at - latest.at, latest: { ...latest, at }, end };
    return { ...facts, end: betterEnd(incident.end, end) };
}

function repeat(incident: Incident, { ref, at, end, position, clockLead }: Episode): Partial<Incident> {
    return {
        episodes: incident.episodes + 1,
        latest: { ref, at },
        position: position ?? incident.position,
        wasMissed: incident.wasMissed && end !== null,
        isAcknowledged: false,
        end,
        clockLead,
    };
}

function place(ledger: Ledger, episode: Episode): Ledger {
    const last = latestFrom(ledger, episode);
    const amendLast = (change: Partial<Incident>): Ledger => amend(ledger, (each) => each === last, change);

    if (last && isRetold(last, episode)) return amendLast(retell(last, episode));
    if (last && isEarlier(last, episode)) {
        const isOnRecord = ledger.incidents.some((incident) => isWithin(incident, episode));
        return isOnRecord ? ledger : { ...ledger, incidents: [...withRoom(ledger), toIncident(episode)] };
    }
    if (last && isRepeat(last, episode)) return amendLast(repeat(last, episode));

    const before = amendLast({ end: last?.end ?? { at: episode.at, reason: 'unseen' } });
    return { ...ledger, incidents: [toIncident(episode), ...withRoom(before)] };
}

function revisit(ledger: Ledger, episode: Episode): Ledger {
    const known = ledger.incidents.find((each) => hasSameSource(each, episode) && each.latest.ref === episode.ref);
    return known && episode.ref ? amend(ledger, (each) => each === known, retell(known, episode)) : ledger;
}

export function noteEpisode(ledger: Ledger, episode: Episode): Ledger {
    const marks = marksOf(episode, episode.ref, episode.end);
    const isListedAsActive = !episode.isLive && !episode.end;
    const isDealtWith = !isListedAsActive && marks.some((mark) => ledger.marks.includes(mark));
    return withMarks(isDealtWith ? revisit(ledger, episode) : place(ledger, episode), marks);
}

export function noteEnd(ledger: Ledger, source: Source, told: IncidentEnd, clockLead: number): Ledger {
    const last = latestFrom(ledger, source);
    if (!last || (last.end && last.end.reason !== 'unknown' && last.end.reason !== 'clearedHere')) return ledger;
    const isAcknowledged = last.isAcknowledged || told.reason === 'clearedHere';
    const ended = amend(ledger, (each) => each === last, { end: betterEnd(last.end, told), isAcknowledged, clockLead });
    return withMarks(ended, marksOf(source, null, told));
}

/** Takes a snapshot's episodes, and ends whatever it no longer lists as active. */
export function reconcile(ledger: Ledger, episodes: readonly Episode[], at: number): Ledger {
    const [active, ended] = partition(episodes, ({ end }) => end === null);
    const isGone = (incident: Incident): boolean =>
        isActive(incident) && !active.some((episode) => hasSameSource(incident, episode));
    const told = amend([...ended, ...active].reduce(noteEpisode, ledger), isGone, { end: { at, reason: 'unseen' } });
    // The phone may have slept while the link was down, and that stops its monotonic clock.
    return amend(told, ({ end, clockLead }) => end !== null && clockLead !== undefined, { clockLead: undefined });
}

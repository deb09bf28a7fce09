import { compact, partition, takeRight, union } from 'es-toolkit';
import { hasSameSource, isEarlier, isEarlierPart, isRepeat, isRetold, type Episode, type Source } from './episode';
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

function marksOf(issi: Incident['issi'], ...refs: (string | null | undefined)[]): string[] {
    return compact(refs).map((ref) => `${issi} ${ref}`);
}

function withMarks(ledger: Ledger, marks: string[]): Ledger {
    return { ...ledger, marks: takeRight(union(ledger.marks, marks), MAX_MARKS) };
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

function place(ledger: Ledger, episode: Episode, isKnown: boolean): Ledger {
    const last = latestFrom(ledger, episode);
    const amendLast = (change: Partial<Incident>): Ledger => amend(ledger, (each) => each === last, change);

    if (isKnown && (episode.ref === null || episode.ref !== last?.latest.ref)) return ledger;
    if (last && isRetold(last, episode)) return amendLast(retell(last, episode));
    if (last && isEarlierPart(last, episode)) return ledger;
    if (last && isEarlier(last, episode)) return { ...ledger, incidents: [...withRoom(ledger), toIncident(episode)] };
    if (last && isRepeat(last, episode)) return amendLast(repeat(last, episode));

    const before = amendLast({ end: last?.end ?? { at: episode.at, reason: 'unseen' } });
    return { ...ledger, incidents: [toIncident(episode), ...withRoom(before)] };
}

export function noteEpisode(ledger: Ledger, episode: Episode): Ledger {
    const marks = marksOf(episode.issi, episode.ref, episode.end?.ref);
    const isActiveNow = !episode.isLive && !episode.end;
    const isKnown = !isActiveNow && marks.some((mark) => ledger.marks.includes(mark));
    return withMarks(place(ledger, episode, isKnown), marks);
}

export function noteEnd(ledger: Ledger, source: Source, told: IncidentEnd, clockLead: number): Ledger {
    const last = latestFrom(ledger, source);
    if (!last || (last.end && last.end.reason !== 'unknown' && last.end.reason !== 'clearedHere')) return ledger;
    const isAcknowledged = last.isAcknowledged || told.reason === 'clearedHere';
    const ended = amend(ledger, (each) => each === last, { end: betterEnd(last.end, told), isAcknowledged, clockLead });
    return withMarks(ended, marksOf(source.issi, told.ref));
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

import { sourceOf, type Emergency } from '@/station/model/emergency';
import type { Instant } from '@/station/model/identity';
import type { Incident, IncidentEnd } from './incident';

/** One raising of an alarm or one priority call, with what an incident needs should it turn out to be a new one. */
export interface Episode extends Omit<Emergency, 'issi'>, Pick<Incident, 'id' | 'issi' | 'lastPosition'> {
    clockLead: number;
    /** It came over a link that has been up since the last snapshot, so nothing before it was missed. */
    isLive: boolean;
}

export type Source = Pick<Incident, 'issi' | 'call'>;

const REPEAT_WITHIN_MS = 60_000;
/** Ages come in whole seconds, and frames can be late. */
const SAME_MOMENT_MS = 10_000;
/** Nobody decided these endings, so the radio may simply be between two tries. */
const LAPSES: readonly IncidentEnd['reason'][] = ['timeout', 'unknown', 'callEnded'];

const isSameMoment = (a: Instant, b: Instant): boolean => Math.abs(a - b) < SAME_MOMENT_MS;

/** How far the phone's clock was set since the incident's last news. Time asleep looks the same. */
function clockJump(incident: Incident, { clockLead }: Episode): number {
    return clockLead - (incident.clockLead ?? clockLead);
}

export function hasSameSource(a: Source, b: Source): boolean {
    return sourceOf(a) === sourceOf(b);
}

/** Whether this is the incident's latest episode, told again. Times decide only where the station's marks cannot. */
export function isRetold(incident: Incident, episode: Episode): boolean {
    const { latest, end } = incident;
    if (latest.ref !== null && episode.ref !== null) return latest.ref === episode.ref;
    const startsAlike = [0, clockJump(incident, episode)].some((jump) => isSameMoment(latest.at + jump, episode.at));

    if (end) return episode.end !== null && !end.ref && (startsAlike || isSameMoment(end.at, episode.end.at));
    const isEndWithoutStart = episode.ref === null && episode.end?.at === episode.at;
    return startsAlike || isEndWithoutStart || (episode.isLive && !episode.end);
}

/** Whether it follows a lapse closely enough to belong to the same incident. */
export function isRepeat(incident: Incident, episode: Episode): boolean {
    if (!incident.end || !LAPSES.includes(incident.end.reason)) return false;
    const pause = episode.at - incident.end.at - (episode.isLive ? clockJump(incident, episode) : 0);
    return pause > -SAME_MOMENT_MS && pause <= REPEAT_WITHIN_MS;
}

/** Whether it was over before the incident's latest episode began. */
export function isEarlier(incident: Incident, { end }: Episode): boolean {
    return end !== null && end.at < incident.latest.at;
}

export function isWithin(incident: Incident, episode: Episode): boolean {
    const until = incident.end?.at ?? incident.latest.at;
    return hasSameSource(incident, episode) && episode.at > incident.at - SAME_MOMENT_MS && episode.at <= until;
}

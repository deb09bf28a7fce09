import type { Instant } from '@/station/model/identity';
import { HEALTH_AREAS, type StationStatus } from '@/station/model/status';
import type { LastLook, TimelineEntry } from './timelineRecords';

interface Observation {
    at: Instant;
    status: StationStatus;
    /** The first of a connection. */
    isFirst: boolean;
}

/** What to add to the timeline, and what to remember. */
interface Finding {
    entries: TimelineEntry[];
    look?: Partial<LastLook>;
}

const NOTHING: Finding = { entries: [] };
const SHORTEST_GAP_MS = 5000;
/** The uptime in a snapshot is as old as the station's last health report. */
const START_TIME_ERROR_MS = 5000;
const MAX_DETAIL_LENGTH = 200;

function findGap(last: LastLook, { at, isFirst }: Observation): Finding {
    if (!isFirst) return NOTHING;
    const { linkWasLost } = last;
    const isWorthNoting = linkWasLost || at - last.at >= SHORTEST_GAP_MS;
    return {
        entries: isWorthNoting ? [{ kind: 'gap', at: last.at, until: at, linkWasLost }] : [],
        look: { linkWasLost: false, brewDownAt: null, unwatchedFrom: last.unwatchedFrom ?? last.at },
    };
}

/** A restart always drops the link. Looking only after a gap keeps a jump of the phone's clock from passing for one. */
function findRestart(last: LastLook, { status }: Observation): Finding {
    const startedAt = status.health?.startedAt ?? null;
    if (startedAt === null) return NOTHING;
    const startedInGap = last.unwatchedFrom !== null && startedAt >= last.unwatchedFrom;
    const isNewRun = last.startedAt !== null && startedAt - last.startedAt > START_TIME_ERROR_MS;
    return {
        entries: startedInGap && isNewRun ? [{ kind: 'restart', at: startedAt }] : [],
        look: { startedAt, unwatchedFrom: null },
    };
}

function findLevels(last: LastLook, { at, status, isFirst }: Observation): Finding {
    const levels = { ...last.levels };
    const entries: TimelineEntry[] = [];
    for (const area of HEALTH_AREAS) {
        const now = status.health?.areas[area];
        if (!now || now.level === (levels[area] ?? 'green')) continue;
        levels[area] = now.level;
        const detail = now.detail?.slice(0, MAX_DETAIL_LENGTH) ?? null;
        entries.push({ kind: 'level', at, wasFound: isFirst, area, level: now.level, detail });
    }
    return { entries, look: { levels } };
}

function findBrew(last: LastLook, { at, status: { brew }, isFirst }: Observation): Finding {
    if (brew === null || brew === last.brew) return NOTHING;
    const isNews = last.brew !== null || brew === 'down';
    const outageMs = last.brewDownAt === null ? null : at - last.brewDownAt;
    return {
        entries: isNews ? [{ kind: 'brew', at, wasFound: isFirst, brew, outageMs }] : [],
        look: { brew, brewDownAt: brew === 'down' && last.brew === 'linked' && !isFirst ? at : null },
    };
}

const NEVER_SEEN = {
    levels: {},
    brew: null,
    brewDownAt: null,
    startedAt: null,
    unwatchedFrom: null,
    linkWasLost: false,
};

/** What has changed since the last look, newest first. */
export function findChanges(
    last: LastLook | null,
    observation: Observation,
): { entries: TimelineEntry[]; look: LastLook } {
    const { at } = observation;
    const entries: TimelineEntry[] = last ? [] : [{ kind: 'began', at }];
    let look = last ?? { ...NEVER_SEEN, at };
    for (const find of [findGap, findRestart, findLevels, findBrew]) {
        const finding = find(look, observation);
        entries.unshift(...finding.entries);
        look = { ...look, ...finding.look };
    }
    return { entries, look: { ...look, at } };
}

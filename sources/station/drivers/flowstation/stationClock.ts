import { noop } from 'es-toolkit';
import { z } from 'zod';
import type { Wire } from '@/station/link/wire';
import { DAY_MS, type Instant } from '@/station/model/identity';
import { keepValue } from '@/storage/keptValue';
import type { FlowFrame, flowFrames } from './frames';
import { clockErrorIn, createStationCalendar } from './stationCalendar';

/** FlowStation writes its host's local time, never with a zone and often with no date. No result lies in the future. */
export interface StationClock {
    /** Reads `YYYY-MM-DD HH:MM:SS`. Gives null for anything else. */
    fromStamp(stamp: string): Instant | null;
    /** Dates entries whose `ts` is a time of day, by walking back across midnights. Give them oldest first. */
    dateEntries<Entry extends { ts: string }>(oldestFirst: readonly Entry[]): (Entry & { at: Instant })[];
    /** What the station's clock shows, read as if it were UTC. Only its time of day is certain. */
    wallTime(): number;
    /** Takes a stamp that is known to be from that instant. Tells whether stamps were read with the wrong date. */
    learnDate(stamp: string, at: Instant): Promise<boolean>;
    /** Whether the date is wrong, or the clock was changed at some unknown time since the last connection. */
    isInDoubt(): boolean;
    /** Calls back when times converted so far turn out to be wrong. */
    onCorrected(listener: () => void): void;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
/** A line can arrive this late. A greater difference means that a clock was set. */
const LATENESS_MS = 30_000;
/** A time of day up to this far ahead is taken for a fast clock, not for yesterday. */
const DRIFT_MS = 10 * MINUTE_MS;
const ZONE_STEP_MS = 15 * MINUTE_MS;
/** Shorter than both summer time and winter time. */
const SEASON_MS = 100 * DAY_MS;
const ROUNDING_MS = 2000;
const LEAD_FORMAT = { version: 1, schema: z.number().nullable() };

const withinDay = (ms: number): number => ((ms % DAY_MS) + DAY_MS) % DAY_MS;
const phoneZone = (at: Instant = Date.now()): number => -new Date(at).getTimezoneOffset() * MINUTE_MS;

/** Reads a stamp as if it were UTC, so that it never shifts. Gives NaN for anything else. */
export function wallTimeOf(stamp: string): number {
    return Date.parse(`${stamp.replace(' ', 'T')}Z`);
}

export function timeOfDay(ts: string): number {
    return wallTimeOf(`1970-01-01 ${ts}`);
}

/** How far a wall clock that showed `ts` at that instant is ahead of UTC. */
function leadOf(ts: string, at: Instant): number | undefined {
    const east = withinDay(timeOfDay(ts) - at);
    const west = east - DAY_MS;
    if (Number.isNaN(east)) return undefined;
    // Near the date line two zones show the same time. The phone's own is likelier, and then the more populous.
    const phones = [east, west].find((lead) => Math.abs(lead - phoneZone()) < HOUR_MS);
    return phones ?? (east < 13.5 * HOUR_MS ? east : west);
}

/** Compares the log line of each happening with the time that the snapshot gives for it. */
function leadFromLog({ log }: FlowFrame<'snapshot'>, happenings: { line: string; at: Instant }[]): number | undefined {
    for (const { ts, msg } of [...log].reverse()) {
        const happening = happenings.find(({ line }) => msg.startsWith(line));
        if (happening) return leadOf(ts, happening.at);
    }
    return undefined;
}

function leadFromAges(snapshot: FlowFrame<'snapshot'>): number | undefined {
    const ago = (seconds: number): Instant => Date.now() - seconds * 1000;
    return leadFromLog(snapshot, [
        ...snapshot.calls.map(({ call_id, call_type, started_secs_ago }) => ({
            line: `${call_type === 'group' ? 'Group' : 'P2P'} call ${call_id} started`,
            at: ago(started_secs_ago),
        })),
        ...snapshot.emergencies.map(({ issi, started_secs_ago }) => ({
            line: `EMERGENCY raised by ISSI ${issi} `,
            at: ago(started_secs_ago),
        })),
    ]);
}

/** Registrations are dated by the station's own clock, so they tell its zone but not its drift. */
function zoneFromRegistrations(snapshot: FlowFrame<'snapshot'>): number | undefined {
    const registrations = snapshot.ms.flatMap(({ issi, registered_at }) =>
        registered_at === null ? [] : [{ line: `MS ${issi} registered`, at: registered_at * 1000 }],
    );
    const lead = leadFromLog(snapshot, registrations.sort((a, b) => b.at - a.at).slice(0, 1)) ?? NaN;
    const zone = Math.round(lead / ZONE_STEP_MS) * ZONE_STEP_MS;
    return Math.abs(lead - zone) < ROUNDING_MS ? zone : undefined;
}

/** Create it before anything else listens for frames, so that it has read each snapshot first. */
export function createStationClock({ frames, records }: Wire<typeof flowFrames>): StationClock {
    const remembered = keepValue(records, 'clock', LEAD_FORMAT, null);
    const listeners: (() => void)[] = [];
    let measured: number | undefined;
    let zone: number | undefined;
    let guess: number | undefined;
    let formerLead: number | null = null;
    let error = 0;
    let hasHeardLine = false;
    let measuredSecond = '';
    const lead = (): number => measured ?? zone ?? remembered.getState() ?? guess ?? phoneZone();
    const calendar = createStationCalendar(records, () => ({
        lead: lead(),
        roughLead: error === 0 ? null : error + (zone ?? phoneZone()),
    }));

    /** A change of daylight saving that the phone made too does not count, since `convert` knows when that was. */
    function wasChanged(from: number): boolean {
        const drift = lead() - phoneZone();
        const shared = Math.abs(drift) > DRIFT_MS ? [] : [drift + phoneZone(Date.now() - SEASON_MS)];
        return [lead(), ...shared].every((explained) => Math.abs(explained - from) > DRIFT_MS);
    }

    /** Converts with the lead of that time. A station in the phone's zone is taken to share its daylight saving. */
    function convert(near: Instant, instantFor: (lead: number) => Instant): Instant {
        const drift = lead() - phoneZone();
        if (Math.abs(drift) > DRIFT_MS) return instantFor(lead());
        const roughly = instantFor(drift + phoneZone(near));
        return instantFor(drift + phoneZone(roughly));
    }

    frames.on('snapshot', (snapshot) => {
        formerLead = measured ?? remembered.getState();
        error = clockErrorIn(snapshot);
        hasHeardLine = false;
        measured = leadFromAges(snapshot) ?? measured;
        zone = zoneFromRegistrations(snapshot) ?? zone;
        // At the first connection, the latest login is most likely the app's own.
        guess ??= leadFromLog(snapshot, [{ line: 'Dashboard: login OK', at: Date.now() }]);
    });
    frames.on('log', ({ ts }) => {
        // One line a second measures well enough, and a busy log has hundreds.
        if (hasHeardLine && ts.startsWith(measuredSecond)) return;
        const sample = leadOf(ts, Date.now());
        if (sample === undefined) return;
        const wasWrong = Math.abs(sample - lead()) > LATENESS_MS;
        if (wasWrong || !hasHeardLine) remembered.update(() => sample).catch(noop);
        // The clock has been set since the snapshot.
        if (wasWrong && hasHeardLine) error = 0;
        hasHeardLine = true;
        measuredSecond = ts.slice(0, 'hh:mm:ss'.length);
        // The line that was quickest to arrive gives the greatest lead.
        measured = wasWrong ? sample : Math.max(sample, measured ?? sample);
        if (wasWrong) listeners.forEach((listener) => listener());
    });

    return {
        fromStamp(stamp) {
            const wallTime = wallTimeOf(stamp) + calendar.daysBehind() * DAY_MS;
            if (Number.isNaN(wallTime)) return null;
            const at = convert(Date.now(), (lead) => wallTime - lead);
            return Math.min(at, Date.now());
        },
        dateEntries(oldestFirst) {
            let at = Date.now();
            const newestFirst = [...oldestFirst].reverse().map((entry) => {
                const shown = timeOfDay(entry.ts);
                const latest = convert(at, (lead) => at + DRIFT_MS - withinDay(at + DRIFT_MS + lead - shown));
                if (latest < at) at = latest;
                return { ...entry, at };
            });
            return newestFirst.reverse();
        },
        wallTime: () => Date.now() + lead() - calendar.daysBehind() * DAY_MS,
        learnDate: (stamp, at) => calendar.learn(wallTimeOf(stamp) - at),
        isInDoubt: () => calendar.daysBehind() !== 0 || (formerLead !== null && wasChanged(formerLead)),
        onCorrected: (listener) => void listeners.push(listener),
    };
}

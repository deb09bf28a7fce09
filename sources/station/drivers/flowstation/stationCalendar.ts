import { noop } from 'es-toolkit';
import { z } from 'zod';
import { DAY_MS } from '@/station/model/identity';
import { keepValue } from '@/storage/keptValue';
import type { Records } from '@/storage/records';
import type { FlowFrame } from './frames';

/** The date on a host that has no clock of its own can be days off, and no frame states it. */
export interface StationCalendar {
    /** The whole days to add to a stamp, once its time of day is put right. */
    daysBehind(): number;
    /** Takes how far a fresh stamp was ahead of UTC, date and all. Tells whether that changes the days. */
    learn(stampLead: number): Promise<boolean>;
}

interface ClockReading {
    /** How far the station's clock is ahead of UTC, give or take whole days. */
    lead: number;
    /** The same with its days, but only to within hours. Null while nothing shows the clock to be wrong. */
    roughLead: number | null;
}

/** A time of day that has moved further than this shows that the clock was set, and perhaps its date. */
const SAME_SETTING_MS = 60_000;
/** An uptime is as old as the station's last health report. */
const PLAIN_ERROR_MS = 10 * 60_000;
const FORMAT = { version: 1, schema: z.number().nullable() };

/**
 * The least that the station's clock can be ahead of the phone's, or behind it. Its registrations are in Unix time,
 * and each lies between its start and that radio's last burst.
 */
export function clockErrorIn({ ms, health }: FlowFrame<'snapshot'>): number {
    let [earliest, latest] = [-Infinity, Infinity];
    for (const { registered_at, last_seen_secs_ago } of ms) {
        if (!registered_at) continue;
        earliest = Math.max(earliest, (registered_at + last_seen_secs_ago) * 1000 - Date.now());
        latest = Math.min(latest, (registered_at + (health?.uptime_secs ?? Infinity)) * 1000 - Date.now());
    }
    if (earliest > PLAIN_ERROR_MS) return earliest;
    return latest < -PLAIN_ERROR_MS ? latest : 0;
}

export function createStationCalendar(records: Records, read: () => ClockReading): StationCalendar {
    const learned = keepValue(records, 'calendar', FORMAT, null);

    function daysBy(stampLead: number | null): number | null {
        if (stampLead === null) return null;
        const behind = read().lead - stampLead;
        const days = Math.round(behind / DAY_MS);
        return Math.abs(behind - days * DAY_MS) < SAME_SETTING_MS ? days : null;
    }

    function daysBehind(): number {
        const { lead, roughLead } = read();
        return daysBy(learned.getState()) ?? Math.round((lead - (roughLead ?? lead)) / DAY_MS);
    }

    return {
        daysBehind,
        async learn(stampLead) {
            const [before, days] = [daysBehind(), daysBy(stampLead)];
            if (days === null || (days === 0 && before === 0)) return false;
            await learned.update(() => stampLead).catch(noop);
            return daysBehind() !== before;
        },
    };
}

import { clamp } from 'es-toolkit';
import { DAY_MS, type Instant } from '@/station/model/identity';
import type { Message } from '@/station/model/traffic';
import { placeInLog } from './reconcile';

/** Two readings of one entry's time can differ by this much. */
const DATING_ERROR_MS = 60_000;
/** Up to this much too early is taken for a change of daylight saving, not for a wrong date. */
const CLOCK_CHANGE_MS = 2 * 3_600_000;

export interface LastRead {
    readUpTo: string | null;
    readAt?: Instant;
}

/** What the log has gained since the last read cannot be older than that read, whatever the station's clock said. */
export function datedWithinGap(newestFirst: readonly Message[], { readUpTo, readAt }: LastRead): Message[] {
    let latest = Date.now();
    if (readAt === undefined || readAt > latest) return [...newestFirst];
    let isInGap = true;

    return newestFirst.map((message) => {
        isInGap &&= placeInLog(message) !== readUpTo;
        const earlyMs = readAt - message.at;
        if (!isInGap || earlyMs <= DATING_ERROR_MS) {
            latest = Math.max(message.at, readAt);
            return message;
        }
        const days = Math.ceil((earlyMs - CLOCK_CHANGE_MS) / DAY_MS);
        latest = clamp(message.at + days * DAY_MS, readAt, latest);
        return { ...message, at: latest, isRoughlyDated: true };
    });
}

import { DAY_MS } from '@/station/model/identity';
import type { Occurrence } from '@/station/model/traffic';

/** Enough of an entry to know it again. */
export type Trace = Pick<Occurrence, 'at' | 'fingerprint' | 'stationTime' | 'isFromLog'>;

/** The log's times come in whole seconds. */
const ROUNDING_MS = 1500;
/** A live event can arrive this long after the station logged it. */
const LATENESS_MS = 30_000;

export const placeInLog = ({ stationTime, fingerprint }: Trace): string => `${stationTime} ${fingerprint}`;

/** By time of day, since the date on a station's clock cannot be told from its live events. */
function timeApart(one: Trace, other: Trace): number {
    const apart = Math.abs(one.stationTime - other.stationTime) % DAY_MS;
    return Math.min(apart, DAY_MS - apart);
}

export function mayBeSame(one: Trace, other: Trace): boolean {
    return one.fingerprint === other.fingerprint && timeApart(one, other) <= LATENESS_MS;
}

type Pairing = (own: Trace, logged: Trace) => boolean;

/** One that was logged on a later day is a daily message come round again. */
const isAwaiting: Pairing = (own, logged) => !own.isFromLog && logged.stationTime - own.stationTime < DAY_MS / 2;

/** Surest first, so that a late entry cannot take the place of a punctual one. */
const PAIRINGS: Pairing[] = [
    (own, logged) => own.isFromLog && own.stationTime === logged.stationTime,
    (own, logged) => isAwaiting(own, logged) && timeApart(own, logged) <= ROUNDING_MS,
    (own, logged) => isAwaiting(own, logged) && timeApart(own, logged) <= LATENESS_MS,
    // For one that came just after the station's clock was changed, before the app could tell.
    (own, logged) => !own.isFromLog && Math.abs(own.at - logged.at) <= LATENESS_MS,
];

interface Reconciled<Kept, Logged> {
    /** The log's entry for each kept one that it has. */
    twins: Map<Kept, Logged>;
    missing: Logged[];
}

/** Pairs a station's log with what is kept, one to one, so that identical entries all count. Both are oldest first. */
export function reconcile<Kept extends Trace, Logged extends Trace>(
    kept: readonly Kept[],
    log: readonly Logged[],
): Reconciled<Kept, Logged> {
    const unpaired = new Map(log.map(({ fingerprint }): [string, Kept[]] => [fingerprint, []]));
    for (const own of kept) unpaired.get(own.fingerprint)?.push(own);
    const twins = new Map<Kept, Logged>();

    function leftAfterPairing(entries: readonly Logged[], fits: Pairing): Logged[] {
        return entries.filter((logged) => {
            const candidates = unpaired.get(logged.fingerprint) ?? [];
            const index = candidates.findIndex((own) => fits(own, logged));
            const [twin] = index < 0 ? [] : candidates.splice(index, 1);
            if (twin) twins.set(twin, logged);
            return !twin;
        });
    }

    const missing = PAIRINGS.reduce(leftAfterPairing, [...log]);
    return { twins, missing };
}

import { uniqBy } from 'es-toolkit';
import type { Emit } from '@/station/model/events';
import type { Position } from '@/station/model/radio';
import type { Message } from '@/station/model/traffic';

/** A station's clock and the phone's can differ by this much. */
const SKEW_MS = 5000;

/** One dated in the future, as after the clock was set back, must not hold off those that follow it. */
export function supersedes(position: Position, known: Position | null | undefined): boolean {
    return !known || position.at >= known.at || known.at > Date.now() + SKEW_MS;
}

/** Announces each radio's latest position among the messages. */
export function announcePositions(emit: Emit, newestFirst: readonly Message[]): void {
    const reports = newestFirst.flatMap(({ from, position, at }) =>
        position ? [{ issi: from, position: { ...position, at } }] : [],
    );
    for (const report of uniqBy(reports, ({ issi }) => issi)) emit({ type: 'radio.position', ...report });
}

import { uniqBy } from 'es-toolkit';
import type { Emit } from '@/station/model/events';
import type { Message } from '@/station/model/traffic';

/** Announces each radio's latest position among the messages. */
export function announcePositions(emit: Emit, newestFirst: readonly Message[]): void {
    const reports = newestFirst.flatMap(({ from, position, at }) =>
        position ? [{ issi: from, position: { ...position, at } }] : [],
    );
    for (const report of uniqBy(reports, ({ issi }) => issi)) emit({ type: 'radio.position', ...report });
}

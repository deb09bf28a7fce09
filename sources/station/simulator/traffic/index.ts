import type { Heard, LogLine } from '@/station/model/traffic';
import type { Cell } from '../cell';
import { simulateBroadcasts, type SimulatedBroadcasts } from './broadcasts';
import { simulateChatter } from './chatter';
import { simulateHeard } from './heard';
import { simulateMessages, type SimulatedMessages } from './messages';

export interface SimulatedTraffic extends SimulatedMessages {
    /** Oldest first, as are the log's lines. A restart forgets both. */
    heard(): Heard[];
    logLines(): LogLine[];
    broadcasts: SimulatedBroadcasts;
}

const KEPT_LINES = 500;

export function simulateTraffic(cell: Cell): SimulatedTraffic {
    const messages = simulateMessages(cell);
    const heard = simulateHeard(cell);
    const lines: LogLine[] = [];

    cell.events.on('log', ({ line }) => lines.push(line) > KEPT_LINES && lines.shift());
    cell.power.on('halt', () => lines.splice(0));
    if (cell.lively) simulateChatter(cell, messages, heard);

    return { ...messages, heard: heard.list, logLines: () => [...lines], broadcasts: simulateBroadcasts(cell) };
}

import type { StationDriver } from '@/station/model/driver';
import type { FlowFrame, FlowWire } from '../frames';
import { createCarousel } from './carousel';
import { translateHeardFrames } from './heardFeed';
import { toLogLine } from './logLine';
import { createMessages } from './messages';

/** Nothing of FlowStation's has an id, and these must differ from those that earlier launches saved. */
function createIds(): () => string {
    const launch = Date.now().toString(36);
    let count = 0;
    return () => `${launch}-${++count}`;
}

export function createTraffic(wire: FlowWire): Pick<StationDriver, 'messages' | 'broadcasts'> {
    const { clock, emit, frames } = wire;
    const newId = createIds();
    const heardIn = translateHeardFrames(wire, newId);
    /** The first live line after a snapshot shows whether it was dated rightly. */
    let unchecked: FlowFrame<'snapshot'> | null = null;

    function emitBacklog(snapshot: FlowFrame<'snapshot'>): void {
        const lines = clock.dateEntries(snapshot.log).map((line) => toLogLine(line, line.at));
        emit({ type: 'backlog', heard: heardIn(snapshot), lines });
    }

    frames.on('snapshot', (snapshot) => {
        unchecked = snapshot;
        emitBacklog(snapshot);
    });
    clock.onCorrected(() => {
        if (!unchecked) return;
        emitBacklog(unchecked);
        emit({ type: 'backlog.misdated' });
    });
    frames.on('log', (line) => {
        unchecked = null;
        emit({ type: 'log', line: toLogLine(line, Date.now()) });
    });

    return { messages: createMessages(wire, newId), broadcasts: createCarousel(wire) };
}

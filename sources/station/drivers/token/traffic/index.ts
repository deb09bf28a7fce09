import type { StationDriver } from '@/station/model/driver';
import type { Heard, LogLine } from '@/station/model/traffic';
import type { TokenFrame, TokenWire } from '../frames';
import { createBroadcasts } from './broadcasts';
import { createMessages } from './messages';

function translateActivityFrames({ emit, frames, toPhoneTime }: TokenWire): void {
    const toLogLine = ({ at, ...same }: TokenFrame<'log'>): LogLine => ({
        ...same,
        at: toPhoneTime(at),
        stamp: String(at),
    });

    function toHeard({ kind, talkgroup, peerIssi, at, ...same }: TokenFrame<'heard'>, isFromLog: boolean): Heard {
        const activity = kind ?? (talkgroup === null ? 'individualCall' : 'groupCall');
        const to = talkgroup ?? peerIssi;
        const fingerprint = `${activity} ${same.issi} ${to}`;
        const occurrence = { id: `${fingerprint} ${at}`, at: toPhoneTime(at), fingerprint, stationTime: at, isFromLog };
        return { ...occurrence, ...same, activity, to, toGroup: talkgroup !== null };
    }

    frames.on('snapshot', ({ heard, log }) =>
        emit({ type: 'backlog', heard: heard.map((entry) => toHeard(entry, true)), lines: log.map(toLogLine) }),
    );
    frames.on('log', (line) => emit({ type: 'log', line: toLogLine(line) }));
    frames.on('heard', (entry) => emit({ type: 'heard', heard: toHeard(entry, false) }));
}

export function createTraffic(wire: TokenWire): Pick<StationDriver, 'messages' | 'broadcasts'> {
    translateActivityFrames(wire);
    return { messages: createMessages(wire), broadcasts: createBroadcasts(wire) };
}

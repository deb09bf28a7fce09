import type { Simulator } from '@/station/simulator';
import type { Audience } from '../audience';

type Level = 'INFO' | 'WARN' | 'ERROR';

/** The station's log, and the zoneless local clock that stamps it. */
export interface Journal {
    /** `YYYY-MM-DD HH:MM:SS.mmm` */
    localTime(at?: number): string;
    write(level: Level, msg: string, at?: number): void;
    /** One of the dashboard's own summary lines, which show in snapshots but are never sent live. */
    summarise(level: Level, msg: string): void;
}

const KEPT_LINES = 500;

export function createJournal({ events, power }: Simulator, audience: Audience, utcOffsetMinutes: number): Journal {
    const lines: object[] = [];
    const localTime = (at = Date.now()): string =>
        new Date(at + utcOffsetMinutes * 60_000).toISOString().replace('T', ' ').slice(0, -1);

    function keep(level: Level, msg: string, at?: number): object {
        const line = { level, msg, ts: localTime(at).slice(11) };
        if (lines.push(line) > KEPT_LINES) lines.shift();
        return line;
    }

    const write: Journal['write'] = (level, msg, at) => audience.send({ ...keep(level, msg, at), type: 'log' });

    events.on('log', ({ line: { level, source, text, at } }) => {
        if (level !== 'debug') write(level.toUpperCase() as Level, source ? `${source}: ${text}` : text, at);
    });
    power.on('halt', () => lines.splice(0));
    audience.addToSnapshot(() => ({ log: lines }));

    return { localTime, write, summarise: keep };
}

import type { Simulator } from '@/station/simulator';
import type { Audience } from '../audience';

type Level = 'INFO' | 'WARN' | 'ERROR';

interface ClockSetting {
    utcOffsetMinutes: number;
    /** How far the clock is ahead of the true time. */
    errorMs: number;
}

/** The station's log, and the zoneless local clock that stamps it. */
export interface Journal {
    /** `YYYY-MM-DD HH:MM:SS.mmm` */
    localTime(at?: number): string;
    /** Counted back from the clock as it now is. */
    unixSeconds(at: number): number;
    /** What is already stamped stays as it is. */
    setClock(change: Partial<ClockSetting>): void;
    write(level: Level, msg: string, at?: number): void;
    /** One of the dashboard's own summary lines, which show in snapshots but are never sent live. */
    summarise(level: Level, msg: string): void;
}

const KEPT_LINES = 500;

export function createJournal({ events, power }: Simulator, audience: Audience, utcOffsetMinutes: number): Journal {
    const lines: object[] = [];
    let clock: ClockSetting = { utcOffsetMinutes, errorMs: 0 };
    const formerClocks: (ClockSetting & { until: number })[] = [];

    function localTime(at = Date.now()): string {
        const { utcOffsetMinutes, errorMs } = formerClocks.find(({ until }) => at < until) ?? clock;
        return new Date(at + errorMs + utcOffsetMinutes * 60_000).toISOString().replace('T', ' ').slice(0, -1);
    }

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

    return {
        localTime,
        write,
        summarise: keep,
        unixSeconds: (at) => Math.floor((at + clock.errorMs) / 1000),
        setClock(change) {
            formerClocks.push({ ...clock, until: Date.now() });
            clock = { ...clock, ...change };
        },
    };
}

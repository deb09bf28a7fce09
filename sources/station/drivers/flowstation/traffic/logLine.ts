import type { Instant } from '@/station/model/identity';
import { LOG_LEVELS, type LogLine } from '@/station/model/traffic';
import type { FlowFrame } from '../frames';

/** There is no source field, but most lines start with one, such as `MM: `. */
const SOURCE = /^([A-Za-z][\w-]{0,23}): /;

export function toLogLine({ ts, level, msg }: FlowFrame<'log'>, at: Instant): LogLine {
    const [prefix = '', source = null] = SOURCE.exec(msg) ?? [];
    const stated = level.toLowerCase();
    return {
        at,
        stamp: ts,
        level: LOG_LEVELS.find((known) => known === stated) ?? 'info',
        source,
        text: msg.slice(prefix.length),
    };
}

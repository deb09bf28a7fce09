import { deburr } from 'es-toolkit';
import type { Issi } from '@/station/model/identity';
import { LOG_LEVELS, type LogLevel, type LogLine, type Message } from '@/station/model/traffic';

export interface MessageFilter {
    query: string;
    /** As typed. Either end's identity must start with its digits. */
    issi: string;
    direction: Message['direction'] | 'all';
}

export interface LogFilter {
    query: string;
    /** The lowest level shown. */
    level: LogLevel;
}

/** Without case or accents, and with the straight quotes that radios have and phone keyboards replace. */
function fold(text: string): string {
    const isAscii = !/[^ -~]/.test(text);
    return (isAscii ? text : deburr(text).replace(/[‘’]/g, "'").replace(/[“”„]/g, '"')).toLowerCase();
}

/** Matches text that holds every word of the query, in any order. */
function hasWordsOf(query: string): (text: string) => boolean {
    const wanted = fold(query).match(/\S+/g);
    if (!wanted) return () => true;
    return (text) => {
        const folded = fold(text);
        return wanted.every((word) => folded.includes(word));
    };
}

export function messageMatcher({ query, issi, direction }: MessageFilter): (message: Message) => boolean {
    const hasWords = hasWordsOf(query);
    const digits = issi.normalize('NFKC').replace(/[\s.,'’-]/g, '');
    return (message) =>
        (direction === 'all' || message.direction === direction) &&
        (digits === '' || String(message.from).startsWith(digits) || String(message.to).startsWith(digits)) &&
        hasWords(message.text);
}

/** The radio whose conversation holds a message: what it wrote to anyone, and what the station wrote to it. */
export function correspondentOf({ direction, from, to, toGroup }: Message): Issi | null {
    if (direction === 'in') return from;
    return toGroup ? null : to;
}

export function inConversationWith(issi: Issi): (message: Message) => boolean {
    return (message) => correspondentOf(message) === issi;
}

export function wordingOf({ source, text }: LogLine): string {
    return source === null ? text : `${source}: ${text}`;
}

export function filterLines(lines: readonly LogLine[], { query, level }: LogFilter): readonly LogLine[] {
    if (query === '' && level === 'debug') return lines;
    const hasWords = hasWordsOf(query);
    const shownLevels = LOG_LEVELS.slice(LOG_LEVELS.indexOf(level));
    return lines.filter((line) => shownLevels.includes(line.level) && hasWords(wordingOf(line)));
}

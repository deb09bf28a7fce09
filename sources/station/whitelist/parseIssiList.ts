import { ascendingSet } from '@/station/link/decoding';
import { parseIdentity, type Issi } from '@/station/model/identity';

export const MAX_ENTRIES = 5000;
const MAX_CHARACTERS = MAX_ENTRIES * 20;

export type ParsedList =
    { issis: Issi[] } | { problem: 'empty' | 'tooMany' } | { problem: 'notAnIssi' | 'ambiguous'; text: string };

/** These never stand inside a number, as a lone space or comma can. */
const SEPARATORS = /,\s|[\n\r\t;|/[\]"、]/;

function looksLikeRange(text: string): boolean {
    const [, from = '', to] = /^(\d+)-([1-9]\d*)$/.exec(text) ?? [];
    return from.length === to?.length;
}

/** Gives null where the text could be one grouped ISSI as well as several short ones. */
function piecesOf(text: string): string[] | null {
    const parts = text.split(/[\s,]+/).filter(Boolean);
    if (parts.some(looksLikeRange)) return null;

    const hasPaddedGroup = parts.slice(1).some((part) => /^0\d{1,4}$/.test(part));
    if (parseIdentity(text) === null) return hasPaddedGroup ? null : parts;
    if (hasPaddedGroup || parts.length === 1) return [text];
    return parts.every((part) => part.length > 3) ? parts : null;
}

/** Reads one ISSI, or a list as it is pasted from a spreadsheet, a message or a config. */
export function parseIssiList(typed: string): ParsedList {
    if (typed.length > MAX_CHARACTERS) return { problem: 'tooMany' };

    const issis: Issi[] = [];
    for (const chunk of typed.normalize('NFKC').split(SEPARATORS)) {
        const pieces = piecesOf(chunk.trim());
        if (!pieces) return { problem: 'ambiguous', text: chunk.trim() };
        for (const text of pieces) {
            const issi = parseIdentity(text);
            if (issi === null) return { problem: 'notAnIssi', text };
            issis.push(issi);
        }
    }
    return issis.length === 0 ? { problem: 'empty' } : { issis: ascendingSet(issis) };
}

import { uniq } from 'es-toolkit';
import type { Capabilities } from './capabilities';
import { MAX_SDS_LENGTH } from './traffic';

export interface SdsDraft {
    /** What will go on the air. */
    text: string;
    length: number;
    /** Characters that the station cannot carry. */
    unsupported: string[];
    problem: 'empty' | 'tooLong' | 'unsupported' | null;
}

/** Phone keyboards insert these without being asked. */
const PLAIN_PUNCTUATION: [RegExp, string][] = [
    [/[‘’‚‛′‹›]/g, "'"],
    [/[“”„‟″]/g, '"'],
    [/[\u2010-\u2015\u2212]/g, '-'],
    [/…/g, '...'],
    [/[\u2000-\u200a\u202f]/g, ' '],
];

function toPlainPunctuation(text: string): string {
    return PLAIN_PUNCTUATION.reduce((plain, [pattern, replacement]) => plain.replace(pattern, replacement), text);
}

export function prepareSds(typed: string, alphabet: Capabilities['sdsAlphabet']): SdsDraft {
    const tidy = typed.normalize('NFC').replace(/\r\n?/g, '\n').trim();
    const text = alphabet === 'latin1' ? toPlainPunctuation(tidy) : tidy;
    const unsupported = alphabet === 'latin1' ? uniq(text.match(/[\u0100-\u{10ffff}]/gu) ?? []) : [];
    const draft = { text, length: [...text].length, unsupported };

    if (draft.length === 0) return { ...draft, problem: 'empty' };
    if (draft.length > MAX_SDS_LENGTH) return { ...draft, problem: 'tooLong' };
    return { ...draft, problem: unsupported.length > 0 ? 'unsupported' : null };
}

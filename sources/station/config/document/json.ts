import { isInteger, parse, stringify } from 'lossless-json';
import type { ConfigTable } from '@/station/model/config';
import { changesBetween, withEdits } from './values';

// `JSON.parse` would round a 64-bit id, and any edit would then save the rounded one.

export function parseJsonConfig(text: string): unknown {
    return parse(text, null, (digits) =>
        isInteger(digits) && !Number.isSafeInteger(Number(digits)) ? BigInt(digits) : Number(digits),
    );
}

/** Keeps the indentation, and the spelling of each number that is not edited. */
export function rewriteJson(text: string, values: ConfigTable, written: ConfigTable): string {
    const edited = withEdits(parse(text) as ConfigTable, changesBetween(written, values));
    return stringify(edited, null, /^[ \t]+/m.exec(text)?.[0]) + text.slice(text.trimEnd().length);
}

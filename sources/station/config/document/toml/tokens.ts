import { parse } from '@decimalturn/toml-patch';
import type { KeyPath } from '@/station/model/config';
import { leavesOf } from '../values';

/** Any of TOML's four kinds of string, closed or not. The third is also JSON's. */
export const STRING_LITERAL =
    /"""(?:\\[^]|[^\\])*?(?:"{3,5}|\\?$)|'''[^]*?(?:'{3,5}|$)|"[^"\\\n]*(?:\\.[^"\\\n]*)*"?|'[^'\n]*'?/.source;

// The only bare word with a space in it is a date that is followed by its time.
const TOKEN = new RegExp(`${STRING_LITERAL}|#[^\\r\\n]*|[ \\t]+|[\\w.:+-]+(?: \\d[\\w.:+-]*)?|[^]`, 'g');

const NESTING: Partial<Record<string, number>> = { '[': 1, '{': 1, ']': -1, '}': -1 };

const isComment = (token: string): boolean => token.startsWith('#');
export const isFiller = (token: string): boolean => /^[\s#]/.test(token);

/** The pieces of a valid text, which join to give it back. Whatever stands in brackets is one piece. */
export function tokensOf(text: string): string[] {
    const tokens: string[] = [];
    const open: string[] = [];
    let depth = 0;
    for (const token of text.match(TOKEN) ?? []) {
        open.push(token);
        depth += NESTING[token.charAt(0)] ?? 0;
        if (depth === 0) tokens.push(open.splice(0).join(''));
    }
    return tokens;
}

export function commentsOf(text: string): string[] {
    return text.match(TOKEN)?.filter(isComment) ?? [];
}

/** Each part ends with its separator, except the last. */
export function splitAfter(separator: string, tokens: readonly string[]): string[][] {
    const parts: string[][] = [[]];
    for (const token of tokens) {
        parts.at(-1)?.push(token);
        if (token === separator) parts.push([]);
    }
    return parts;
}

export function stepsOf(dottedKey: string): KeyPath {
    return /^[\w.-]+$/.test(dottedKey) ? dottedKey.split('.') : (leavesOf(parse(`${dottedKey} = 0`))[0]?.path ?? []);
}

/** These two take the tokens of one `key = value`. */
export function keyOf(tokens: readonly string[]): KeyPath {
    return stepsOf(tokens.slice(0, tokens.indexOf('=')).join('').trim());
}

export function withLiteral(tokens: readonly string[], rewrite: (literal: string) => string): string[] {
    const place = tokens.findLastIndex((token) => !isFiller(token));
    return tokens.map((token, at) => (at === place ? rewrite(token) : token));
}

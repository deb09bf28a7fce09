import { groupBy } from 'es-toolkit';
import type { ConfigTable, ConfigValue } from '@/station/model/config';
import { changesBetween, isList, isTable, idOf, outerPathsOf, valueAt } from '../values';
import { keyLineOf, literalOf, respelt } from './spelling';
import { isFiller, keyOf, splitAfter, tokensOf, withLiteral } from './tokens';

/** What stands between two items, or between an item and a bracket, leaving out the comma. */
interface Gap {
    /** A comment on the line of the item before. */
    beside: string;
    /** Comments on lines of their own. */
    above: string;
    space: string;
}

const GAP = /^([ \t]*#[^\r\n]*)?((?:\s*#[^\r\n]*)*)(\s*)/;

function layoutOf(literal: string): { items: string[]; gapAt(position: number): Gap; endsInComma: boolean } {
    const tokens = tokensOf(literal.slice(1, -1));
    const items: string[] = [];
    const gaps: string[] = [];
    for (const token of tokens) {
        if (isFiller(token)) gaps[items.length] = (gaps[items.length] ?? '') + token;
        else if (token !== ',') items.push(token);
    }
    return {
        items,
        endsInComma: tokens.findLast((token) => !isFiller(token)) === ',',
        gapAt(position) {
            const [, beside = '', above = '', space = ''] = GAP.exec(gaps[position] ?? '') ?? [];
            return { beside, above, space };
        },
    };
}

/** For each new item, the position that it had. A range or table that was edited in its place counts as the same. */
function originsOf(before: readonly ConfigValue[], after: readonly ConfigValue[]): (number | undefined)[] {
    const places = groupBy([...before.entries()].reverse(), ([, item]) => literalOf(item));
    const origins = after.map((item) => places[literalOf(item)]?.pop()?.[0]);
    const kept = new Set(origins);
    return origins.map((origin, at) => origin ?? (typeof before[at] === 'object' && !kept.has(at) ? at : undefined));
}

/** Each item keeps its spelling and its comments, wherever it moves. */
function rewriteList(literal: string, before: readonly ConfigValue[], after: readonly ConfigValue[]): string {
    const { items, gapAt, endsInComma } = layoutOf(literal);
    const lineBreak = /\r?\n[ \t]*(?=\S)/.exec(literal)?.[0] ?? '';
    const origins = originsOf(before, after);

    // The comments of removed items stay, above the next item that is left.
    const kept = new Set([...origins, items.length]);
    const commentsAbove = new Map<number | undefined, string>();
    const waiting: string[] = [];
    for (let at = 0; at <= items.length; at++) {
        waiting.push(gapAt(at).above);
        if (kept.has(at)) commentsAbove.set(at, waiting.splice(0).join(''));
        else waiting.push(gapAt(at + 1).beside.replace(/^\s*(?=#)/, lineBreak));
    }

    let beside = gapAt(0).beside;
    function gapBefore(origin: number | undefined, space: string): string {
        const comments = beside + (commentsAbove.get(origin) ?? '');
        return comments + (comments && !space.includes('\n') ? lineBreak : space);
    }

    const usualSpace = items.length > 1 ? gapAt(items.length - 1).space : lineBreak || ' ';
    const written = after.map((item, at) => {
        const origin = origins[at];
        const gap = gapBefore(origin, at < Math.max(items.length, 1) ? gapAt(at).space : usualSpace);
        beside = origin === undefined ? '' : gapAt(origin + 1).beside;
        return gap + (origin === undefined ? literalOf(item) : rewriteValue(items[origin] ?? '', before[origin], item));
    });
    const lastComma = endsInComma && after.length > 0 ? ',' : '';
    return `[${written.join(',')}${lastComma}${gapBefore(items.length, gapAt(items.length).space)}]`;
}

function rewriteInlineTable(literal: string, before: ConfigTable, after: ConfigTable): string {
    const entries = splitAfter(',', tokensOf(literal.slice(1, -1)))
        .filter((tokens) => tokens.includes('='))
        .map((tokens) => ({ key: keyOf(tokens), tokens: tokens.filter((token) => token !== ',') }));
    const kept = entries.flatMap(({ key, tokens }) => {
        const value = valueAt(after, key);
        if (value === undefined) return [];
        return withLiteral(tokens, (old) => rewriteValue(old, valueAt(before, key), value))
            .join('')
            .trim();
    });
    const keys = new Set(entries.map(({ key }) => idOf(key)));
    const added = changesBetween(before, after).flatMap(({ path, value }) =>
        value === undefined || outerPathsOf(path).some((outer) => keys.has(idOf(outer))) ? [] : keyLineOf(path, value),
    );
    const padding = literal.startsWith('{ ') ? ' ' : '';
    return `{${padding}${[...kept, ...added].join(', ')}${padding}}`;
}

/** Turns the text of one value into that of another, changing as little of it as will do. */
export function rewriteValue(literal: string, before: ConfigValue | undefined, after: ConfigValue): string {
    if (changesBetween(before, after).length === 0) return literal;
    if (isList(before) && isList(after)) return rewriteList(literal, before, after);
    if (isTable(before) && isTable(after)) return rewriteInlineTable(literal, before, after);
    return [before, after].some((value) => isList(value) || isTable(value))
        ? literalOf(after)
        : respelt(literal, after);
}

import { parse } from '@decimalturn/toml-patch';
import { minBy, range, uniqBy } from 'es-toolkit';
import type { ConfigTable, ConfigValue, KeyPath } from '@/station/model/config';
import { withReadableMasks } from '../secrets';
import { changesBetween, idOf, isTable, isTableList, valueAt } from '../values';
import { openEditor } from './editor';
import { commentsOf } from './tokens';

// The patch library is given one value at a time. Given the whole file, it takes time by the square of its length,
// removes a key together with the comments around it, and gives a removed radio's comment to an added one.

/** How many entries in a row can be removed from a list of tables and still be told from edited ones. */
const LOOKAHEAD = 8;

export function parseToml(text: string): ConfigTable {
    return parse(withReadableMasks(text));
}

/** The entries that have gone from lists of tables. Each one that is left is taken for the old one most like it. */
function removedEntries(before: ConfigValue | undefined, after: ConfigValue | undefined, path: KeyPath): KeyPath[] {
    if (isTable(before) && isTable(after)) {
        return Object.keys(before).flatMap((key) => removedEntries(before[key], after[key], [...path, key]));
    }
    if (!isTableList(before) || !isTableList(after)) return [];

    const removed = new Set(before.keys());
    let next = 0;
    for (const entry of after) {
        const candidates = range(next, next + LOOKAHEAD).filter((at) => at < before.length);
        const origin = minBy(candidates, (at) => changesBetween(before[at], entry).length) ?? next;
        removed.delete(origin);
        next = origin + 1;
    }
    return [...removed].map((position) => [...path, position]);
}

function without(text: string, paths: readonly KeyPath[]): string {
    const editor = openEditor(text);
    paths.forEach(editor.remove);
    return editor.toText();
}

function withValues(text: string, values: ConfigTable, written: ConfigTable = parse(text)): string {
    const changes = changesBetween(written, values);
    if (changes.length === 0) return text;

    const editor = openEditor(text);
    const paths = changes.map(({ path }) => editor.keyHolding(path) ?? path);
    for (const path of uniqBy(paths, idOf)) {
        const value = valueAt(values, path);
        if (value !== undefined && editor.keyHolding(path)) {
            editor.replace(path, valueAt(written, path), value);
        } else {
            editor.remove(path);
            if (value !== undefined) editor.add(path, value);
        }
    }
    return editor.toText();
}

export function rewriteToml(original: string, values: ConfigTable, written: ConfigTable): string {
    const text = withReadableMasks(original);
    // Entries of a list go first, so that the others keep their own lines and comments.
    const removed = removedEntries(written, values, []);
    const edited = removed.length > 0 ? withValues(without(text, removed), values) : withValues(text, values, written);
    // A table with no header of its own goes with its last key. A second pass brings it back, empty.
    const complete = withValues(edited, values);
    if (commentsOf(complete).length < commentsOf(text).length) throw new Error('The edit would lose a comment');
    return complete;
}

import type { KeyPath } from '@/station/model/config';
import { idOf } from '../values';
import { isFiller, keyOf, splitAfter, stepsOf, tokensOf } from './tokens';

/** A header, a key with its value, or a line with neither. It includes its comment and its line end. */
export interface Statement {
    kind: 'header' | 'key' | 'filler';
    /** Of the table that it opens or stands in. */
    table: KeyPath;
    /** Of what it defines. Empty for filler. */
    path: KeyPath;
    tokens: string[];
}

/** Splits a valid text. The first statement is empty, and stands for the header of the top level. */
export function statementsOf(text: string): Statement[] {
    const lastEntries = new Map<string, number>();
    let table: KeyPath = [];

    /** A name in a header means the latest entry of a list of tables, and `[[name]]` starts the next. */
    function tableOpenedBy(header: string): KeyPath {
        const steps = stepsOf(header.replace(/^\[+|\]+$/g, ''));
        return steps.reduce<KeyPath>((outer, step, at) => {
            const id = idOf([...outer, step]);
            if (header.startsWith('[[') && at === steps.length - 1)
                lastEntries.set(id, (lastEntries.get(id) ?? -1) + 1);
            return outer.concat(step, lastEntries.get(id) ?? []);
        }, []);
    }

    const statements = splitAfter('\n', tokensOf(text)).map((tokens): Statement => {
        const first = tokens.find((token) => !isFiller(token));
        if (!first) return { kind: 'filler', table, path: [], tokens };
        if (first.startsWith('[')) {
            table = tableOpenedBy(first);
            return { kind: 'header', table, path: table, tokens };
        }
        return { kind: 'key', table, path: [...table, ...keyOf(tokens)], tokens };
    });
    return [{ kind: 'header', table: [], path: [], tokens: [] }, ...statements];
}

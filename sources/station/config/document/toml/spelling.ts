import { patch, stringify } from '@decimalturn/toml-patch';
import { isString, partition } from 'es-toolkit';
import { keySpecAt } from '@/station/config/rules/catalogue';
import type { ConfigTable, ConfigValue, KeyPath } from '@/station/model/config';
import { isList, isTable, isTableList } from '../values';

const valueIn = (statement: string): string => statement.slice(statement.indexOf('=') + 1).trim();

function dottedKeyOf(path: KeyPath): string {
    return path
        .filter(isString)
        .map((key) => (/^[\w-]+$/.test(key) ? key : literalOf(key)))
        .join('.');
}

function entriesOf(table: ConfigTable): [string, ConfigValue][] {
    return Object.entries(table).filter((entry): entry is [string, ConfigValue] => entry[1] !== undefined);
}

export function keyLineOf(path: KeyPath, value: ConfigValue): string {
    return `${dottedKeyOf(path)} = ${literalOf(value)}`;
}

/** Always on one line, because FlowStation's own writers break a value that spans several. */
export function literalOf(value: ConfigValue): string {
    if (isList(value)) return `[${value.map(literalOf).join(', ')}]`;
    if (!isTable(value)) return valueIn(stringify({ value }));
    const keys = entriesOf(value).map(([key, child]) => keyLineOf([key], child));
    return `{${keys.join(', ')}}`;
}

/** A new value in the style of the old one: its quotes, number base and digit groups. */
export function respelt(literal: string, value: ConfigValue): string {
    return valueIn(patch(`value = ${literal}`, { value }));
}

/** A table that is one setting, such as a map of pager routes, gets none. FlowStation looks for it on one line. */
export function takesHeader(path: KeyPath, value: ConfigValue): boolean {
    return (isTable(value) || isTableList(value)) && !keySpecAt(path);
}

/** A table or a list of tables, with an empty line before each header. */
export function tableLinesOf(path: KeyPath, value: ConfigValue): string[] {
    if (isList(value)) return value.flatMap((entry, position) => tableLinesOf([...path, position], entry));
    const entries = isTable(value) ? entriesOf(value) : [];
    const [tables, keys] = partition(entries, ([key, child]) => takesHeader([...path, key], child));
    return [
        '',
        isString(path.at(-1)) ? `[${dottedKeyOf(path)}]` : `[[${dottedKeyOf(path)}]]`,
        ...keys.map(([key, child]) => keyLineOf([key], child)),
        ...tables.flatMap(([key, child]) => tableLinesOf([...path, key], child)),
    ];
}

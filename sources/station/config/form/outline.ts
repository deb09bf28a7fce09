import { difference, intersection, isEqual, union } from 'es-toolkit';
import type { ConfigTable, ConfigValue, KeyPath } from '@/station/model/config';
import { isList, isTable, isTableList, nameOf, tableAt, valueAt } from '../document/values';
import { keySpecAt, keySpecsIn, TABLE_SPECS, tableSpecAt, VERSION_KEY, type KeySpec } from '../rules/catalogue';
import { objectionTo } from '../rules/valueRules';
import { readTyped, typedFormOf } from './typing';

const INFERRED_TYPES = ['string', 'boolean', 'float', 'integer[]', 'string[]'] as const;

/** Whether a one-line field can show the value and give it back unharmed. */
function survivesTyping(value: ConfigValue, spec: KeySpec): boolean {
    if (objectionTo(value, spec)?.kind === 'type') return false;
    if ([value].flat().some((item) => typeof item === 'bigint')) return false;
    if (spec.type === 'string[]')
        return isEqual(readTyped(typedFormOf(value), { ...spec, enum: undefined }), { value });
    return !typedFormOf(value).includes('\n');
}

/** How the form edits a key. One that the catalogue lacks is judged by its value. Null leaves it to the text. */
export function fieldSpecFor(path: KeyPath, value: ConfigValue | undefined): KeySpec | null {
    const known = keySpecAt(path);
    if (value === undefined) return known ?? null;
    if (nameOf(path) === VERSION_KEY || (!known && isList(value) && value.length === 0)) return null;

    const unknown = { section: '', key: String(path.at(-1)), required: false, default: null, description: '' };
    const candidates = known ? [known] : INFERRED_TYPES.map((type) => ({ ...unknown, type }));
    return candidates.find((spec) => survivesTyping(value, spec)) ?? null;
}

function holdsTables(values: ConfigTable, path: KeyPath): boolean {
    const value = valueAt(values, path);
    if (keySpecAt(path)) return false;
    return isTable(value) || isTableList(value) || (isEqual(value, []) && tableSpecAt(path) !== undefined);
}

/** The names of the tables directly inside one: those it has, and those it could have. */
export function tablesIn(values: ConfigTable, at: KeyPath): { present: string[]; absent: string[] } {
    const names = Object.keys(tableAt(values, at));
    const known = TABLE_SPECS.flatMap((spec) => {
        const name = spec.section.split('.').at(-1);
        return name && tableSpecAt([...at, name]) === spec ? [name] : [];
    });
    return { present: names.filter((name) => holdsTables(values, [...at, name])), absent: difference(known, names) };
}

/** The keys of a table: those it has, and those it could have. A key that ends in `*` can be added many times. */
export function keysIn(values: ConfigTable, at: KeyPath): { present: string[]; absent: string[] } {
    const present = Object.keys(tableAt(values, at)).filter((key) => !holdsTables(values, [...at, key]));
    const inUse = new Set(present.map((key) => keySpecAt([...at, key])));
    const absent = keySpecsIn(at).filter((spec) => spec.key.endsWith('*') || !inUse.has(spec));
    return { present, absent: absent.map(({ key }) => key) };
}

/** A required switch starts off, because the form cannot show one as empty. */
export function newTable(at: KeyPath): ConfigTable {
    const switches = keySpecsIn(at).filter(({ required, type }) => required && type === 'boolean');
    return Object.fromEntries(switches.map(({ key }) => [key, false]));
}

export interface Layout {
    tables: KeyPath[];
    /** Where a table that is not there yet would go. */
    addable: KeyPath[];
}

function joined(layouts: readonly Layout[]): Layout {
    return { tables: layouts.flatMap(({ tables }) => tables), addable: layouts.flatMap(({ addable }) => addable) };
}

/** The table or list of tables at a path, and every table inside it. */
function layoutAt(values: ConfigTable, path: KeyPath): Layout {
    const value = valueAt(values, path);
    if (isTable(value)) {
        const { present, absent } = tablesIn(values, path);
        const inner = [...present, ...absent].map((name) => layoutAt(values, [...path, name]));
        return joined([{ tables: [path], addable: [] }, ...inner]);
    }

    const spec = tableSpecAt(path);
    if (!isList(value) && !spec?.array_of_tables) return { tables: [], addable: [path] };
    const entries = isList(value) ? value.map((_, position) => layoutAt(values, [...path, position])) : [];
    const hasRoom = spec && entries.length < (spec.max_items ?? Infinity);
    return joined([...entries, { tables: [], addable: hasRoom ? [[...path, entries.length]] : [] }]);
}

/** The empty name stands for the keys above the first table. */
export function layoutOf(values: ConfigTable, section: string): Layout {
    return section ? layoutAt(values, [section]) : { tables: [[]], addable: [] };
}

/** The keys whose name or help has every word of the query, and the absent tables that would bring such a key. */
export function searchConfig(values: ConfigTable, query: string): { keys: KeyPath[]; addable: KeyPath[] } {
    const sought = query.toLowerCase().split(/[\s_.]+/);
    const matchesIn = (table: KeyPath): KeyPath[] => {
        const { present, absent } = keysIn(values, table);
        // In the catalogue's order, so that a key stays in its place when it is added.
        const known = keySpecsIn(table).map(({ key }) => key);
        const keys = union(intersection(known, [...present, ...absent]), present);
        return keys
            .map((key) => [...table, key])
            .filter((path) => {
                const about = `${nameOf(path)} ${keySpecAt(path)?.description ?? ''}`.toLowerCase();
                return sought.every((word) => about.includes(word));
            });
    };
    const { tables, addable } = layoutAt(values, []);
    return { keys: tables.flatMap(matchesIn), addable: addable.filter((table) => matchesIn(table).length > 0) };
}

import { groupBy, once } from 'es-toolkit';
import type { ConfigValue, KeyPath } from '@/station/model/config';
import reference from './config-keys.json';

export type KeyType =
    | 'string'
    | 'boolean'
    | 'integer'
    | 'float'
    | 'string[]'
    | 'integer[]'
    | '[integer,integer][]'
    /** Pager codes: whole numbers, or text in decimal or with a 0x prefix. */
    | 'ric[]'
    | 'map<ric,integer>';

/** What FlowStation 0.4.0 accepts for one key. The legend of config-keys.json explains each field. */
export interface KeySpec {
    section: string;
    /** A final `*` stands for any ending. */
    key: string;
    type: KeyType;
    required: boolean;
    default: ConfigValue;
    default_without_section?: ConfigValue;
    description: string;
    unit?: string;
    min?: number;
    min_exclusive?: boolean;
    max?: number;
    also_allowed?: readonly number[];
    enum?: readonly (string | number)[];
    ignores_case?: boolean;
    aliases?: readonly string[];
    value_aliases?: Readonly<Record<string, string>>;
    out_of_range?: 'rejected' | 'rejected_when_enabled' | 'clamped' | 'unchecked';
}

interface TableSpec {
    /** Dotted, and empty for the top level. */
    section: string;
    required: boolean;
    description: string;
    unknown_keys: 'rejected' | 'ignored';
    array_of_tables?: boolean;
    max_items?: number;
}

export const FLOWSTATION_SCHEMA_VERSION = reference.config_version;
export const VERSION_KEY = 'config_version';
export const TABLE_SPECS = reference.sections as readonly TableSpec[];

const keysBySection = once(
    () => new Map(Object.entries(groupBy(reference.keys as readonly KeySpec[], ({ section }) => section))),
);

function sectionOf(table: KeyPath): string {
    return table.filter((step) => typeof step === 'string').join('.');
}

export function tableSpecAt(table: KeyPath): TableSpec | undefined {
    const name = sectionOf(table);
    return TABLE_SPECS.find(({ section }) => section === name);
}

export function keySpecsIn(table: KeyPath): readonly KeySpec[] {
    return keysBySection().get(sectionOf(table)) ?? [];
}

export function keySpecAt(path: KeyPath): KeySpec | undefined {
    const name = String(path.at(-1));
    return keySpecsIn(path.slice(0, -1)).find(({ key, aliases }) =>
        key.endsWith('*') ? name.startsWith(key.slice(0, -1)) : key === name || aliases?.includes(name),
    );
}

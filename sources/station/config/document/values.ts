import { isEqual, isPlainObject, omit, range, union } from 'es-toolkit';
import type { ConfigEdit, ConfigTable, ConfigValue, KeyPath } from '@/station/model/config';

type Slot = ConfigValue | undefined;

export interface ValueChange extends ConfigEdit {
    before: Slot;
}

export function isTable(value: unknown): value is ConfigTable {
    return isPlainObject(value);
}

export function isList(value: unknown): value is readonly ConfigValue[] {
    return Array.isArray(value);
}

export function isTableList(value: unknown): value is readonly ConfigTable[] {
    return isList(value) && value.length > 0 && value.every(isTable);
}

function childOf(parent: Slot, step: string | number): Slot {
    if (typeof step === 'number') return isList(parent) ? parent[step] : undefined;
    return isTable(parent) && Object.hasOwn(parent, step) ? parent[step] : undefined;
}

export function valueAt(values: Slot, path: KeyPath): Slot {
    return path.reduce(childOf, values);
}

/** Empty where there is no such table. */
export function tableAt(values: Slot, path: KeyPath): ConfigTable {
    const table = valueAt(values, path);
    return isTable(table) ? table : {};
}

/** For example `cell_info.neighbor_cells_ca[0].mcc`. */
export function nameOf(path: KeyPath): string {
    return path.map((step, at) => (typeof step === 'number' ? `[${step}]` : at ? `.${step}` : step)).join('');
}

/** Unlike its name, this tells a path from every other, also where a key holds a dot. */
export function idOf(path: KeyPath): string {
    return JSON.stringify(path);
}

/** From the top level down to the path itself. */
export function outerPathsOf(path: KeyPath): KeyPath[] {
    return range(path.length + 1).map((length) => path.slice(0, length));
}

export function isWithin(path: KeyPath, outer: KeyPath): boolean {
    return outer.every((step, at) => step === path[at]);
}

function withValue(parent: Slot, [step, ...rest]: KeyPath, value: Slot): Slot {
    if (step === undefined) return value;
    const before = childOf(parent, step);
    const child = withValue(before, rest, value);
    if (child === before) return parent;
    if (typeof step === 'number') {
        const list = isList(parent) ? parent : [];
        return [...list.slice(0, step), ...(child === undefined ? [] : [child]), ...list.slice(step + 1)];
    }
    const table = tableAt(parent, []);
    return child === undefined ? omit(table, [step]) : { ...table, [step]: child };
}

/** Tables that no edit touches keep their identity. */
export function withEdits(values: ConfigTable, edits: readonly ConfigEdit[]): ConfigTable {
    return edits.reduce((table, { path, value }) => tableAt(withValue(table, path, value), []), values);
}

/** The smallest edits that turn one into the other. A table that comes or goes is one change. */
export function changesBetween(before: Slot, value: Slot, path: KeyPath = []): ValueChange[] {
    const below = (step: string | number): ValueChange[] =>
        changesBetween(childOf(before, step), childOf(value, step), [...path, step]);

    if (before === value) return [];
    if (isTable(before) && isTable(value)) return union(Object.keys(before), Object.keys(value)).flatMap(below);
    if (isTableList(before) && isTableList(value) && before.length <= value.length) {
        return value.flatMap((_, position) => below(position));
    }
    return isEqual(before, value) ? [] : [{ path, before, value }];
}

/** Every value that is not a table or a list of tables, with its path. */
export function leavesOf(value: Slot, path: KeyPath = []): ConfigEdit[] {
    if (isTableList(value)) return value.flatMap((entry, position) => leavesOf(entry, [...path, position]));
    if (isTable(value)) return Object.entries(value).flatMap(([key, child]) => leavesOf(child, [...path, key]));
    return [{ path, value }];
}

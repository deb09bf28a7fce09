import { parse, patch } from '@decimalturn/toml-patch';
import type { ConfigEdit, ConfigTable } from '@/station/model/config';
import { keySpecAt } from '../rules/catalogue';
import { withCommentsOf, withNewKeysRaised } from './comments';
import { withReadableMasks } from './secrets';
import { changesBetween, isTable, withEdits } from './values';

export function parseToml(text: string): unknown {
    return parse(withReadableMasks(text));
}

/** A map is one setting whose value is a table. FlowStation writes it on one line, so it must never get a header. */
function holdsMap({ path, value }: ConfigEdit): boolean {
    if (!isTable(value)) return false;
    const children = Object.entries(value).map(([key, child]) => ({ path: [...path, key], value: child }));
    return keySpecAt(path) !== undefined || children.some(holdsMap);
}

function patchWith(text: string, values: ConfigTable, inlineTableStart: number): string {
    // A trailing comma in an inline table is TOML 1.1, which FlowStation does not read.
    const patched = patch(text, values, { inlineTableStart, trailingComma: false, bracketSpacing: false });
    return withNewKeysRaised(text, withCommentsOf(text, patched));
}

export function rewriteToml(text: string, values: ConfigTable, before: ConfigTable): string {
    const changes = changesBetween(before, values);
    const inlineFrom = changes.some(holdsMap) ? 1 : 3;
    // New tables go in last: in one pass, the library can put a header on the line of a new key.
    const others = changes.filter((change) => change.before !== undefined || !isTable(change.value));
    const stages = others.length > 0 && others.length < changes.length ? [withEdits(before, others), values] : [values];
    return stages.reduce((soFar, stage) => patchWith(soFar, stage, inlineFrom), withReadableMasks(text));
}

import { parse, patch } from '@decimalturn/toml-patch';
import type { ConfigEdit, ConfigTable } from '@/station/model/config';
import { keySpecAt } from '../rules/catalogue';
import { withCommentsOf, withNewKeysRaised } from './comments';
import { withReadableMasks } from './secrets';
import { changesBetween, isTable } from './values';

export function parseToml(text: string): unknown {
    return parse(withReadableMasks(text));
}

/** A map is one setting whose value is a table. FlowStation writes it on one line, so it must never get a header. */
function holdsMap({ path, value }: ConfigEdit): boolean {
    if (!isTable(value)) return false;
    const children = Object.entries(value).map(([key, child]) => ({ path: [...path, key], value: child }));
    return keySpecAt(path) !== undefined || children.some(holdsMap);
}

export function rewriteToml(text: string, values: ConfigTable, before: ConfigTable): string {
    const original = withReadableMasks(text);
    const patched = patch(original, values, {
        inlineTableStart: changesBetween(before, values).some(holdsMap) ? 1 : 3,
        // A trailing comma in an inline table is TOML 1.1, which FlowStation does not read.
        trailingComma: false,
        bracketSpacing: false,
    });
    return withNewKeysRaised(original, withCommentsOf(original, patched));
}

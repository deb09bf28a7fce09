import coerce from 'semver/functions/coerce';
import { ConfigError, CONFIG_SYNTAXES, type StationConfig } from '@/station/model/config';
import { parseConfig, valuesOrNull } from '../document';
import { VERSION_KEY } from './catalogue';
import { missingTablesOf } from './problems';

function requireSyntax(text: string, { syntax: expected }: StationConfig): void {
    const found = CONFIG_SYNTAXES.find(
        (syntax) => syntax !== expected && valuesOrNull({ syntax, text })?.[VERSION_KEY],
    );
    if (found) throw new ConfigError({ kind: 'otherSyntax', found, expected });
}

function isSameVersion(a: string, b: string): boolean {
    return (coerce(a)?.version ?? a) === (coerce(b)?.version ?? b);
}

/** Throws unless the text is a whole config for this station. */
export function requireFit(text: string, present: StationConfig): void {
    requireSyntax(text, present);
    const values = parseConfig({ syntax: present.syntax, text });

    const stated = values[VERSION_KEY];
    const found = typeof stated === 'string' ? stated : null;
    if (found === null || !isSameVersion(found, present.schemaVersion)) {
        throw new ConfigError({
            kind: 'otherSchema',
            found: found?.slice(0, 20) ?? null,
            expected: present.schemaVersion,
        });
    }

    const doneWithout = present.values ? missingTablesOf(present.values) : [];
    const tables = missingTablesOf(values).filter((table) => !doneWithout.includes(table));
    if (tables.length > 0) throw new ConfigError({ kind: 'missingTables', tables });
}

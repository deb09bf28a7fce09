import { differenceBy } from 'es-toolkit';
import type { ConfigTable, KeyPath } from '@/station/model/config';
import { changesBetween, isTable, isTableList, nameOf, tableAt, valueAt } from '../document/values';
import { keySpecAt, keySpecsIn, TABLE_SPECS, VERSION_KEY } from './catalogue';
import { carriersOf, DIRECTIONS, isTuningKey, SDR_TABLE } from './frequencies';
import { objectionTo, rangesSchema, type Objection } from './valueRules';

export type Problem = Objection & { path: KeyPath };

function keyProblems(table: ConfigTable, at: KeyPath): Problem[] {
    const missing = keySpecsIn(at).filter(({ required, key }) => required && table[key] === undefined);
    const wrong = Object.entries(table).flatMap(([key, value]): Problem[] => {
        const path = [...at, key];
        const spec = keySpecAt(path);
        if (!spec && isTable(value)) return keyProblems(value, path);
        if (!spec && isTableList(value)) return value.flatMap((entry, index) => keyProblems(entry, [...path, index]));
        if (!spec || value === undefined || key === VERSION_KEY) return [];

        const objection = objectionTo(value, spec);
        const isHarmless =
            spec.out_of_range === 'clamped' || (spec.out_of_range === 'rejected_when_enabled' && !table.enabled);
        return !objection || (isHarmless && objection.kind !== 'type') ? [] : [{ ...objection, path }];
    });
    return [...missing.map(({ key }): Problem => ({ kind: 'missing', path: [...at, key] })), ...wrong];
}

function tuningProblems(values: ConfigTable): Problem[] {
    const sdr = valueAt(values, SDR_TABLE);
    const [main, secondary] = carriersOf(values);
    if (!isTable(sdr) || !values.cell_info) return [];
    if (!main) return [{ kind: 'noSpacing', path: ['cell_info', 'duplex_spacing'] }];

    const mistuned = DIRECTIONS.filter(({ link, tuning }) => Math.trunc(Number(sdr[tuning])) !== main[link]).map(
        ({ link, tuning }): Problem => ({ kind: 'mistuned', expectedHz: main[link], path: [...SDR_TABLE, tuning] }),
    );
    if (mistuned.length > 0 || !secondary) return mistuned;

    const path = ['cell_info', 'secondary_carrier'];
    if (secondary.number === main.number) return [{ kind: 'sameCarrier', path }];
    if (sdr.sample_rate === undefined) return [{ kind: 'needsSampleRate', path }];
    const fits = DIRECTIONS.every(({ link, tuning, centre }) => {
        const centreHz = Number(sdr[centre] ?? sdr[tuning]) * (1 + Number(sdr.ppm_err ?? 0) / 1e6);
        return [main, secondary].every((carrier) => Math.abs(carrier[link] - centreHz) <= Number(sdr.sample_rate) / 2);
    });
    return fits ? [] : [{ kind: 'outsidePassband', path }];
}

function rangeProblems(values: ConfigTable): Problem[] {
    const path = ['cell_info', 'local_ssi_ranges'];
    const ranges = rangesSchema.safeParse(valueAt(values, path)).data?.sort(([a], [b]) => a - b) ?? [];
    const overlaps = ranges.some(([from, to], index) => from > to || from <= (ranges[index - 1]?.[1] ?? -1));
    return overlaps ? [{ kind: 'overlap', path }] : [];
}

function loginProblems(values: ConfigTable): Problem[] {
    const { username, password } = tableAt(values, ['dashboard']);
    if (username === undefined && password === undefined) return [];
    if (!String(username ?? '').trim()) return [{ kind: 'halfLogin', path: ['dashboard', 'username'] }];
    return password ? [] : [{ kind: 'halfLogin', path: ['dashboard', 'password'] }];
}

export function missingTablesOf(values: ConfigTable): string[] {
    const required = TABLE_SPECS.filter((spec) => spec.required && spec.section).map(({ section }) => section);
    return required.filter((section) => !isTable(valueAt(values, section.split('.'))));
}

/** What would make a station refuse these values, or run wrongly on them. Unknown keys are the station's to judge. */
export function problemsOf(values: ConfigTable): Problem[] {
    const ofKeys = keyProblems(values, []);
    const isWellTyped = ofKeys.every(({ kind }) => kind !== 'type');
    const canBeTuned = !ofKeys.some(({ path }) => isTuningKey(path));
    return [
        ...ofKeys,
        ...missingTablesOf(values).map((section): Problem => ({ kind: 'missing', path: section.split('.') })),
        ...rangeProblems(values),
        ...(isWellTyped && canBeTuned ? tuningProblems(values) : []),
        ...(isWellTyped ? loginProblems(values) : []),
    ];
}

/** A value that the station already lives with must not stand in the way of another change. */
export function newProblemsOf(values: ConfigTable, present: ConfigTable | null): Problem[] {
    const problems = problemsOf(values);
    if (!present || problems.length === 0) return problems;
    const known = problemsOf(present).filter(
        ({ path }) => changesBetween(valueAt(present, path), valueAt(values, path)).length === 0,
    );
    return differenceBy(problems, known, ({ kind, path }) => `${kind} ${nameOf(path)}`);
}

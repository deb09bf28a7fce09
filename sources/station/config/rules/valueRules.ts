import { z } from 'zod';
import type { ConfigValue } from '@/station/model/config';
import { isList, isTable } from '../document/values';
import type { KeySpec, KeyType } from './catalogue';

/** What is wrong with one value. */
export type Objection =
    | { kind: 'type'; type: KeyType }
    | { kind: 'range'; spec: KeySpec }
    | { kind: 'choice'; choices: readonly (string | number)[] }
    | { kind: 'mistuned'; expectedHz: number }
    | { kind: PlainObjection };

type PlainObjection =
    | 'missing'
    | 'noSpacing'
    | 'sameCarrier'
    | 'needsSampleRate'
    | 'outsidePassband'
    | 'overlap'
    | 'halfLogin'
    | 'ambiguousComma'
    | 'looksMasked';

export const rangesSchema = z.array(z.tuple([z.int().min(0), z.int().min(0)]));

const integer = z.union([z.int(), z.int64()]);
const pagerCode = z.string().regex(/^\s*(\d+|0x[\da-f]+)\s*$/i);
const TYPES: Record<KeyType, z.ZodType> = {
    string: z.string(),
    boolean: z.boolean(),
    integer,
    float: z.number(),
    'string[]': z.array(z.string()),
    'integer[]': z.array(integer),
    '[integer,integer][]': rangesSchema,
    'ric[]': z.array(z.union([z.int().min(0), pagerCode])),
    'map<ric,integer>': z.record(pagerCode, integer),
};

function isInRange(number: number, { min = -Infinity, max = Infinity, ...spec }: KeySpec): boolean {
    if (spec.also_allowed?.includes(number)) return true;
    return (spec.min_exclusive ? number > min : number >= min) && number <= max;
}

export function choiceMeantBy(value: unknown, spec: KeySpec): string | number | undefined {
    const spelling = (word: unknown): string => (spec.ignores_case ? String(word).toLowerCase() : String(word));
    const meant = spec.value_aliases?.[spelling(value)] ?? spelling(value);
    return spec.enum?.find((choice) => spelling(choice) === meant);
}

export function objectionTo(value: ConfigValue, spec: KeySpec): Objection | null {
    if (!TYPES[spec.type].safeParse(value).success) return { kind: 'type', type: spec.type };

    const items: readonly unknown[] = isList(value) ? value : isTable(value) ? Object.values(value) : [value];
    if (spec.enum && items.some((item) => choiceMeantBy(item, spec) === undefined)) {
        return { kind: 'choice', choices: spec.enum };
    }
    const numbers = items.filter((item) => typeof item === 'number' || typeof item === 'bigint');
    return numbers.every((number) => isInRange(Number(number), spec)) ? null : { kind: 'range', spec };
}

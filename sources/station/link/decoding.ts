import { attempt } from 'es-toolkit';
import { z } from 'zod';

/** Gives null for text that is not JSON. */
export function parseJson(text: string): unknown {
    return attempt((): unknown => JSON.parse(text))[1];
}

/** A field that is null when it is missing or unusable, so that it cannot cost the frame around it. */
export function orNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
    return schema.nullable().default(null).catch(null);
}

/** A list that drops its unusable entries, so that one odd radio cannot hide an emergency. */
export function usableEntries<Entry>(schema: z.ZodType<Entry>): z.ZodType<Entry[]> {
    return z.array(orNull(schema)).transform((entries) => entries.filter((entry) => entry !== null));
}

export function ascendingSet(numbers: readonly number[]): number[] {
    return [...new Set(numbers)].sort((a, b) => a - b);
}

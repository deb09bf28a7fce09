import { attempt } from 'es-toolkit';
import { z } from 'zod';

/** How one kind of record is stored. A new version must still read every earlier one. */
export interface RecordFormat<Value> {
    version: number;
    schema: z.ZodType<Value>;
}

export type Decoded<Value> = { state: 'good'; value: Value } | { state: 'damaged' } | { state: 'newer' };

const envelope = z.object({ version: z.number(), data: z.unknown().optional() });

export function encodeRecord<Value>(format: RecordFormat<Value>, value: Value): string {
    return JSON.stringify({ version: format.version, data: value });
}

export function decodeRecord<Value>(format: RecordFormat<Value>, text: string): Decoded<Value> {
    const [, json] = attempt((): unknown => JSON.parse(text));
    const outer = envelope.safeParse(json);
    if (!outer.success) return { state: 'damaged' };
    if (outer.data.version > format.version) return { state: 'newer' };
    const inner = format.schema.safeParse(outer.data.data);
    return inner.success ? { state: 'good', value: inner.data } : { state: 'damaged' };
}

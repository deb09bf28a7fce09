import { z } from 'zod';
import { SENSOR_KINDS } from '@/station/model/instruments';
import { orNull, usableEntries } from './decoding';

const MAX_SENSORS = 256;

export const figure = orNull(z.number());
export const caption = orNull(z.string().trim().min(1));

export const centerFrequency = z.number().min(0).max(1e11);
export const frequencySpan = z.number().min(1e3).max(1e10);

export const sensorList = usableEntries(z.object({ name: z.string(), kind: z.enum(SENSOR_KINDS), value: z.number() }))
    .transform((sensors) => sensors.slice(0, MAX_SENSORS))
    .catch([]);

/** Hundreds of samples, five times a second: checked in one plain pass, and empty if any of them is unusable. */
export function samples<Sample>(isSample: (sample: unknown) => boolean): z.ZodType<Sample[]> {
    return z.custom<Sample[]>((list) => Array.isArray(list) && list.every(isSample)).catch([]);
}

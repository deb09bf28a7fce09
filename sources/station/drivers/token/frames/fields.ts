import { z } from 'zod';

/** ISO 8601 with a zone, as milliseconds by the station's clock. */
export const stationTime = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

export const wireId = z.union([z.string().min(1), z.int().transform(String)]);

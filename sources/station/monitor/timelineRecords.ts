import { z } from 'zod';
import { HEALTH_AREAS, HEALTH_LEVELS } from '@/station/model/status';

const at = z.number();
const area = z.enum(HEALTH_AREAS);
const level = z.enum(HEALTH_LEVELS);
const brew = z.enum(['linked', 'down', 'notConfigured']);
/** The change was there when watching began, so it happened at some time before `at`. */
const wasFound = z.boolean();

const entry = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('began'), at }),
    z.object({ kind: z.literal('gap'), at, until: at, linkWasLost: z.boolean() }),
    z.object({ kind: z.literal('restart'), at }),
    z.object({ kind: z.literal('level'), at, wasFound, area, level, detail: z.string().nullable() }),
    z.object({ kind: z.literal('brew'), at, wasFound, brew, outageMs: z.number().nullable() }),
]);
export type TimelineEntry = z.infer<typeof entry>;

const lastLook = z.object({
    at,
    levels: z.partialRecord(area, level),
    brew: brew.nullable(),
    /** Set during an outage that the app has watched from its start. */
    brewDownAt: at.nullable(),
    startedAt: at.nullable(),
    /** The start of a gap after which the station has not yet told its uptime. */
    unwatchedFrom: at.nullable(),
    linkWasLost: z.boolean(),
});
/** What the app last knew, which the next status is held against. */
export type LastLook = z.infer<typeof lastLook>;

export const TIMELINE = { version: 1, schema: z.array(entry).readonly() };
export const LAST_LOOK = { version: 1, schema: lastLook };

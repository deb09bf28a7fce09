import { z } from 'zod';
import type { Issi } from '@/station/model/identity';
import {
    HEARD_ACTIVITIES,
    MESSAGE_CONTENTS,
    MESSAGE_STATUSES,
    type Heard,
    type Message,
} from '@/station/model/traffic';

export interface KeptMessage extends Message {
    isUnread: boolean;
}

/** Marks one radio's texts as read, or everyone's. The rest keep their identity. */
export function asRead(from?: Issi): (kept: KeptMessage) => KeptMessage {
    return (kept) => (kept.isUnread && kept.from === (from ?? kept.from) ? { ...kept, isUnread: false } : kept);
}

export const keptTrace = z.object({
    at: z.number(),
    fingerprint: z.string(),
    stationTime: z.number(),
    isFromLog: z.boolean(),
});

const occurrence = keptTrace.extend({ id: z.string(), isRoughlyDated: z.boolean().optional() });

export const keptHeard: z.ZodType<Heard> = occurrence.extend({
    issi: z.number(),
    activity: z.enum(HEARD_ACTIVITIES),
    to: z.number().nullable(),
    toGroup: z.boolean(),
    durationS: z.number().nullable(),
});

export const keptMessage: z.ZodType<KeptMessage> = occurrence.extend({
    from: z.number(),
    to: z.number(),
    toGroup: z.boolean(),
    direction: z.enum(['in', 'out']),
    content: z.enum(MESSAGE_CONTENTS),
    text: z.string(),
    position: z.object({ lat: z.number(), lon: z.number() }).nullable(),
    status: z.enum(MESSAGE_STATUSES).nullable(),
    isUnread: z.boolean(),
});

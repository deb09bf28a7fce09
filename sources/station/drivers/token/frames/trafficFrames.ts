import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';
import { identitySchema } from '@/station/model/identity';
import {
    HEARD_ACTIVITIES,
    LOG_LEVELS,
    MAX_RECEIVED_LENGTH,
    MESSAGE_CONTENTS,
    MESSAGE_STATUSES,
} from '@/station/model/traffic';
import { stationTime, wireId } from './fields';

const log = z.object({
    at: stationTime,
    level: z.enum(LOG_LEVELS).catch('info'),
    source: orNull(z.string().min(1).max(64)),
    text: z.string(),
});

const heard = z.object({
    issi: identitySchema,
    kind: orNull(z.enum(HEARD_ACTIVITIES)),
    talkgroup: orNull(identitySchema),
    peerIssi: orNull(identitySchema),
    at: stationTime,
    durationS: orNull(z.number().min(0)),
});

const sds = z.object({
    id: wireId.pipe(z.string().max(64)),
    from: identitySchema,
    to: identitySchema,
    toGroup: z.boolean().catch(false),
    direction: z.enum(['in', 'out']),
    kind: z.enum(MESSAGE_CONTENTS).catch('text'),
    text: z
        .string()
        .catch('')
        .transform((text) => text.slice(0, MAX_RECEIVED_LENGTH)),
    lat: orNull(z.number().min(-90).max(90)),
    lon: orNull(z.number().min(-180).max(180)),
    at: stationTime,
    status: orNull(z.enum(MESSAGE_STATUSES)),
});

export const trafficFrames = { log, heard, sds };

export const trafficSnapshot = { log: usableEntries(log).catch([]), heard: usableEntries(heard).catch([]) };

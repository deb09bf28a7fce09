import { z } from 'zod';
import { ascendingSet, orNull, usableEntries } from '@/station/link/decoding';
import { identitySchema } from '@/station/model/identity';
import { stationTime } from './fields';

export const wireRadio = z.object({
    issi: identitySchema,
    rssi: orNull(z.number()),
    tg: usableEntries(identitySchema).transform(ascendingSet),
    es: z.boolean(),
    registeredAt: orNull(stationTime),
});

export const radioFrames = {
    'radio.update': wireRadio,
    'radio.remove': z.object({ issi: identitySchema }),
    dgna: z.object({
        issi: identitySchema,
        talkgroup: identitySchema,
        action: z.enum(['add', 'remove']),
        state: z.enum(['waiting', 'confirmed', 'refused']),
        name: orNull(z.string()),
    }),
};

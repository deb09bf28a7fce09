import { z } from 'zod';
import { orNull } from '@/station/link/decoding';
import { identitySchema } from '@/station/model/identity';
import { stationTime, wireId } from './fields';

/** The id goes on the record of emergencies, which must stay small enough to save. */
const MAX_ID_LENGTH = 200;

/** Only the ISSI must be right: an emergency with a garbled time is still an emergency. */
export const wireEmergency = z.object({
    id: orNull(wireId.pipe(z.string().max(MAX_ID_LENGTH))),
    issi: identitySchema,
    at: orNull(stationTime),
    lat: orNull(z.number().min(-90).max(90)),
    lon: orNull(z.number().min(-180).max(180)),
    state: z.enum(['active', 'cleared']).catch('active'),
    clearedAt: orNull(stationTime),
    reason: z.enum(['cleared', 'radio', 'timeout']).catch('cleared'),
});

export const emergencyFrames = { emergency: wireEmergency };

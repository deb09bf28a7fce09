import { z } from 'zod';
import { KIND_NAMES } from '@/station/drivers';
import { addressSchema } from '@/station/model/access';

const schema = z.object({
    id: z.string(),
    name: z.string(),
    kind: z.enum(KIND_NAMES),
    address: addressSchema,
    /** How the link stood when the app last had this station open. */
    lastState: z.enum(['online', 'offline', 'rejected']).nullable(),
    lastSeen: z.object({ at: z.number(), version: z.string().nullable(), radios: z.int() }).nullable(),
    /** Set before anything is removed, so that a deletion that was cut off ends at the next launch. */
    deleting: z.boolean(),
});

/** A station in the picker. Its secrets are in the keychain, never here. */
export type SavedStation = z.infer<typeof schema>;

export const STATION_FORMAT = { version: 1, schema };

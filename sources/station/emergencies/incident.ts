import { z } from 'zod';
import { END_REASONS } from '@/station/model/emergency';

const position = z.object({ lat: z.number(), lon: z.number(), at: z.number() }).nullable();

const end = z.object({
    at: z.number(),
    /** `clearedHere` is this operator's Clear. `unseen` ended while the link was down, at some time before `at`. */
    reason: z.enum([...END_REASONS, 'clearedHere', 'unseen']),
    ref: z.string().optional(),
});

export const incidentSchema = z.object({
    id: z.string(),
    /** Null only for a call whose caller the station does not name. */
    issi: z.int().nullable(),
    /** Whom the radio called at emergency priority. Null for an alarm. */
    call: z.object({ talkgroup: z.int().nullable(), peer: z.int().nullable() }).nullable(),
    at: z.number(),
    /** How often the radio raised it. */
    episodes: z.int(),
    latest: z.object({ ref: z.string().nullable(), at: z.number() }),
    /** The position that came with the alarm. */
    position,
    /** The radio's own last report, followed until the incident is acknowledged. */
    lastPosition: position,
    end: end.nullable(),
    /** It was over before the app heard of it. */
    wasMissed: z.boolean(),
    isAcknowledged: z.boolean(),
    alertsGiven: z.int(),
});

/** One radio's emergency as the operator deals with it: from the first alarm, through its repeats, to the end. */
export interface Incident extends z.infer<typeof incidentSchema> {
    /** The wall clock's lead on the monotonic one at the latest start or end. It does not outlive the launch. */
    clockLead?: number;
}

export type IncidentEnd = z.infer<typeof end>;

export const isActive = (incident: Incident): boolean => incident.end === null;
export const needsAttention = (incident: Incident): boolean => !incident.isAcknowledged;

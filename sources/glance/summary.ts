import { z } from 'zod';
import type { Connection } from '@/station/connection';
import { isActive } from '@/station/emergencies/incident';
import type { Instant } from '@/station/model/identity';
import { describeRadio } from './describeRadio';

const readingSchema = z.object({
    at: z.number(),
    radios: z.int(),
    brew: z.enum(['linked', 'down', 'notConfigured']).nullable(),
    calls: z.int(),
    /** The active ones, and those that ended and are not yet acknowledged. */
    emergencies: z.array(z.object({ radio: z.string(), isActive: z.boolean() })),
});

export type Reading = z.infer<typeof readingSchema>;

export const READING_FORMAT = { version: 1, schema: readingSchema };

/** All that the widgets know. */
export interface Summary {
    station: string;
    /** The last attempt to reach the station failed. A link that the app closed itself does not count. */
    isOffline: boolean;
    /** Null until the station has answered once. */
    reading: Reading | null;
}

export function takeReading(connection: Connection, at: Instant): Reading {
    const { live, incidents } = connection;
    return {
        at,
        radios: live.radios.getState()?.size ?? 0,
        brew: live.status.getState().brew,
        calls: live.calls.getState().size,
        emergencies: incidents.attention
            .getState()
            .map((incident) => ({ radio: describeRadio(connection, incident.issi), isActive: isActive(incident) })),
    };
}

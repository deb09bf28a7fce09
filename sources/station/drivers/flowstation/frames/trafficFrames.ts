import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';
import { MAX_RECEIVED_LENGTH } from '@/station/model/traffic';

const logLine = z.object({ ts: z.string(), level: z.string(), msg: z.string() });
const heard = z.object({ issi: z.int(), activity: z.enum(['call_group', 'call_individual', 'sds']), dest: z.int() });

export const trafficFrames = {
    log: logLine,
    last_heard: heard,
    sds_log: z.object({
        direction: z.string().max(16),
        source_issi: z.int(),
        dest_issi: z.int(),
        is_group: z.boolean(),
        protocol_id: z.int(),
        text: z.string().transform((text) => text.slice(0, MAX_RECEIVED_LENGTH)),
        message_ref: orNull(z.int()),
    }),
    /** Only the Bost fork sends it, and the `message_ref` that it names. */
    sds_report: z.object({ radio_issi: z.int(), message_ref: z.int(), delivered: z.boolean() }),
};

export const trafficSnapshot = {
    log: usableEntries(logLine).catch([]),
    last_heard: usableEntries(heard.extend({ ts: z.iso.time() })).catch([]),
};

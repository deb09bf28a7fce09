import { z } from 'zod';
import { usableEntries } from '@/station/link/decoding';

const logLine = z.object({ ts: z.string(), level: z.string(), msg: z.string() });
const heard = z.object({ issi: z.int(), activity: z.string(), dest: z.int() });

export const trafficFrames = {
    log: logLine,
    last_heard: heard,
    sds_log: z.object({
        direction: z.string(),
        source_issi: z.int(),
        dest_issi: z.int(),
        is_group: z.boolean(),
        protocol_id: z.int(),
        text: z.string(),
    }),
};

export const trafficSnapshot = {
    log: usableEntries(logLine).catch([]),
    last_heard: usableEntries(heard.extend({ ts: z.string() })).catch([]),
};

import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';
import { HEALTH_LEVELS } from '@/station/model/status';

const level = orNull(z.enum(HEALTH_LEVELS));

const health = z.object({
    core: level,
    backhaul: level,
    radios: level,
    congestion: level,
    details: z.record(z.string(), orNull(z.string())).catch({}),
    brewLinked: orNull(z.boolean()),
    brewConfigured: z.boolean().catch(true),
    uptimeS: orNull(z.number().min(0).max(1e9)),
});

export const statusFrames = { health };

export const statusSnapshot = {
    version: orNull(z.string()),
    health: orNull(health),
    carriers: usableEntries(
        z.object({ number: z.int(), downlinkHz: orNull(z.number()), uplinkHz: orNull(z.number()) }),
    ).catch([]),
    fallbackReason: orNull(z.string()),
};

import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';

const health = z.object({
    domains: usableEntries(
        z.object({
            domain: z.enum(['service', 'backhaul', 'radios', 'congestion']),
            level: z.enum(['ok', 'degraded', 'critical']),
            detail: orNull(z.string()),
        }),
    ),
    uptime_secs: orNull(z.number().min(0).max(1e9)),
});

export const statusFrames = {
    brew_status: z.object({ connected: z.boolean() }),
    health,
};

export const statusSnapshot = {
    brew_online: orNull(z.boolean()),
    fallback_config_active: z.boolean().catch(false),
    fallback_config_reason: z.string().catch(''),
    health: orNull(health),
};

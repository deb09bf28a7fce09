import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';
import { figure, sensorList } from '@/station/link/measurements';
import { HEALTH_LEVELS } from '@/station/model/status';

const level = orNull(z.enum(HEALTH_LEVELS));
const gains = usableEntries(z.object({ stage: z.string(), db: z.number() })).catch([]);

const health = z.object({
    core: level,
    backhaul: level,
    radios: level,
    congestion: level,
    details: z.record(z.string(), orNull(z.string())).catch({}),
    brewLinked: orNull(z.boolean()),
    brewConfigured: z.boolean().catch(true),
    uptimeS: orNull(z.number().min(0).max(1e9)),
    secondaryCarrier: orNull(z.boolean()),
    voltageV: figure,
    currentA: figure,
    powerW: figure,
    cpuTempC: figure,
    sdrTempC: figure,
    sensors: sensorList,
    txGains: gains,
    rxGains: gains,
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

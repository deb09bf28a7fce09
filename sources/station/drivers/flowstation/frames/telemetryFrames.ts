import { z } from 'zod';

export const telemetryFrames = {
    tx_visual: z.object({}),
    tx_quality: z.object({}),
    sdr_health: z.object({}),
    sys_health: z.object({}),
};

export const telemetrySnapshot = {};

import { z } from 'zod';

export const telemetryFrames = { rf: z.object({}) };

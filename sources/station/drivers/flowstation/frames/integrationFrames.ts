import { z } from 'zod';

export const integrationFrames = {
    dapnet_log: z.object({}),
};

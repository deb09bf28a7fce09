import { z } from 'zod';
import { identitySchema as issi } from '@/station/model/identity';
import { secondsAgo } from './radioFrames';

export const wireEmergency = z.object({ issi, started_secs_ago: secondsAgo });

export const emergencyFrames = {
    emergency_added: wireEmergency,
    emergency_removed: z.object({ issi }),
};

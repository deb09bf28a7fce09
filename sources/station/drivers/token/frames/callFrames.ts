import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';
import { identitySchema } from '@/station/model/identity';
import { stationTime, wireId } from './fields';

const identity = orNull(identitySchema);

export const wireCall = z.object({
    id: wireId,
    kind: z.enum(['group', 'individual']),
    state: z.enum(['setup', 'active', 'ended']).default('active'),
    talkgroup: identity,
    callerIssi: identity,
    peerIssi: identity,
    speakerIssi: identity,
    startedAt: stationTime,
    slots: usableEntries(z.object({ carrier: orNull(z.int()), timeslot: z.int().min(1).max(4) })).catch([]),
    priority: orNull(z.int()),
});

export const callFrames = {
    'call.start': wireCall,
    'call.update': wireCall,
    'call.end': z.object({ id: wireId }),
};

import { z } from 'zod';
import { orNull } from '@/station/link/decoding';
import { identitySchema } from '@/station/model/identity';
import { secondsAgo } from './radioFrames';

/** The station writes 0 for an identity that does not apply. */
const identity = orNull(identitySchema);
const timeslot = orNull(z.int().min(1).max(4));
const carrier = orNull(z.int());

export const wireCall = z.object({
    call_id: z.int(),
    call_type: z.enum(['group', 'individual']),
    gssi: identity,
    caller_issi: identity,
    called_issi: identity,
    active_speaker: identity,
    started_secs_ago: secondsAgo,
    carrier_num: carrier,
    ts: timeslot,
    peer_carrier_num: carrier,
    peer_ts: timeslot,
    priority: orNull(z.int()),
});

export const callFrames = {
    call_started: wireCall,
    speaker_changed: z.object({ call_id: z.int(), speaker_issi: identity }),
    call_ended: z.object({ call_id: z.int() }),
    ts_voice: z.object({ carrier_num: carrier, ts: z.int(), speaker_issi: identity }),
};

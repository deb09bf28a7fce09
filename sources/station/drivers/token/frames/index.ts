import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';
import type { Wire } from '@/station/link/wire';
import { identitySchema, type Instant } from '@/station/model/identity';
import { callFrames, wireCall } from './callFrames';
import { emergencyFrames, wireEmergency } from './emergencyFrames';
import { stationTime } from './fields';
import { radioFrames, wireRadio } from './radioFrames';
import { statusFrames, statusSnapshot } from './statusFrames';
import { telemetryFrames } from './telemetryFrames';
import { trafficFrames, trafficSnapshot } from './trafficFrames';

export const tokenFrames = {
    snapshot: z.object({
        now: orNull(stationTime),
        kickedRadiosReturn: z.boolean().catch(true),
        radios: usableEntries(wireRadio),
        talkgroups: usableEntries(z.object({ id: identitySchema, name: z.string().min(1) })).catch([]),
        calls: usableEntries(wireCall),
        emergencies: usableEntries(wireEmergency),
        ...statusSnapshot,
        ...trafficSnapshot,
    }),
    ...radioFrames,
    ...callFrames,
    ...emergencyFrames,
    ...statusFrames,
    ...trafficFrames,
    ...telemetryFrames,
};

export type TokenFrame<Type extends keyof typeof tokenFrames> = z.output<(typeof tokenFrames)[Type]>;

export interface TokenWire extends Wire<typeof tokenFrames> {
    /** Moves a time from the station's clock to the phone's. */
    toPhoneTime(stationTime: number): Instant;
}

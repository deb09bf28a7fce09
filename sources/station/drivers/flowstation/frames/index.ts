import { z } from 'zod';
import { usableEntries } from '@/station/link/decoding';
import type { Wire } from '@/station/link/wire';
import type { FlowIdentity } from '../identity';
import type { StationClock } from '../stationClock';
import { callFrames, wireCall } from './callFrames';
import { emergencyFrames, wireEmergency } from './emergencyFrames';
import { integrationFrames } from './integrationFrames';
import { radioFrames, snapshotRadio } from './radioFrames';
import { statusFrames, statusSnapshot } from './statusFrames';
import { telemetryFrames, telemetrySnapshot } from './telemetryFrames';
import { trafficFrames, trafficSnapshot } from './trafficFrames';

export const flowFrames = {
    snapshot: z.object({
        ms: usableEntries(snapshotRadio),
        calls: usableEntries(wireCall),
        emergencies: usableEntries(wireEmergency).catch([]),
        ...statusSnapshot,
        ...trafficSnapshot,
        ...telemetrySnapshot,
    }),
    ...radioFrames,
    ...callFrames,
    ...emergencyFrames,
    ...statusFrames,
    ...trafficFrames,
    ...telemetryFrames,
    ...integrationFrames,
};

export type FlowFrame<Type extends keyof typeof flowFrames> = z.output<(typeof flowFrames)[Type]>;

export interface FlowWire extends Wire<typeof flowFrames> {
    /** Read anew before each connection, and null until the first. */
    identity(): FlowIdentity | null;
    isStandingBy(): boolean;
    clock: StationClock;
}

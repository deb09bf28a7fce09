import { z } from 'zod';
import type { StationApi } from '@/station/link/stationApi';
import type { Wire } from '@/station/link/wire';
import { hasFault } from '@/station/model/stationError';
import type { FlowFrame, flowFrames } from './frames';

// In standby the Bost fork's radio stack has stopped, and its dashboard serves the last state until a restart.

const serviceStatus = z.object({ state: z.string() });

const announcesStandby = ({ msg }: FlowFrame<'log'>): boolean => msg.startsWith('Service control: entering standby');

export async function readStandby(api: StationApi): Promise<boolean> {
    try {
        return (await api.json(serviceStatus, { path: '/api/service/status' })).state === 'standby';
    } catch (error) {
        // A fault of this route must not keep the feed, and so emergencies, away. The log tells of standby too.
        if (hasFault(error, 'unsupported', 'badReply', 'refused', 'gateway')) return false;
        throw error;
    }
}

/** Call it before anything else listens for snapshots. Gives whether the present one is from a station in standby. */
export function followStandby({ frames, link }: Wire<typeof flowFrames>, wasAtSignIn: () => boolean): () => boolean {
    let isStandingBy = false;
    frames.on('snapshot', ({ log }) => (isStandingBy = wasAtSignIn() || log.some(announcesStandby)));
    // No frame ends what was on the air. A new snapshot replaces all of it at once.
    frames.on('log', (line) => !isStandingBy && announcesStandby(line) && link.retryNow());
    return () => isStandingBy;
}

import { talkgroupNameOf } from '@/station/core';
import type { Gssi } from '@/station/model/identity';
import { useConnection } from './useConnection';
import { useLive } from './useLive';

/** The operator's name for a talkgroup, or else the station's. Null leaves the bare number. */
export function useTalkgroupName(talkgroup: Gssi | null): string | null {
    const connection = useConnection();
    const select = (): string | null => (talkgroup === null ? null : talkgroupNameOf(connection, talkgroup));
    useLive(connection.names, select);
    return useLive(connection.live.talkgroupNames, select);
}

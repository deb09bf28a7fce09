import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { StationDriver } from '@/station/model/driver';
import { useConnection } from './useConnection';
import { useIsOnline } from './useIsOnline';
import { useIsVisible } from './useIsVisible';

export interface StationQuery<Data> {
    key: QueryKey;
    read(driver: StationDriver): Promise<Data>;
    pollMs?: number;
    /** How long an answer serves screens that open later. A reconnect always outdates it. */
    freshMs?: number;
    enabled?: boolean;
}

/** Asks the open station, only while it is online and the screen is visible. */
export function useStationQuery<Data>({
    key,
    read,
    pollMs,
    freshMs,
    enabled = true,
}: StationQuery<Data>): UseQueryResult<Data> {
    const { driver, queries } = useConnection();
    const isOnline = useIsOnline();
    const isVisible = useIsVisible();
    return useQuery(
        {
            queryKey: key,
            queryFn: () => read(driver),
            enabled: enabled && isOnline && isVisible,
            refetchInterval: pollMs,
            staleTime: freshMs,
        },
        queries,
    );
}

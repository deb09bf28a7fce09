import type { WatchList } from '@/alerts/watchList';
import { useConnection } from '@/hooks/useConnection';
import { useRuntime } from '@/hooks/useRuntime';

export function useWatchList(): WatchList {
    return useRuntime().alerts.watchListOf(useConnection());
}

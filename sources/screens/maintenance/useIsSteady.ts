import { useConnection } from '@/hooks/useConnection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLive } from '@/hooks/useLive';

/** Whether the station is online and not about to restart. */
export function useIsSteady(): boolean {
    const isRestarting = useLive(useConnection().restarts.current, (restart) => restart?.outcome === null);
    return useIsOnline() && !isRestarting;
}

import { useAction, type Action } from '@/hooks/useAction';
import { useGo } from '@/hooks/useGo';

/** Changes what is open, then shows its Dashboard. */
export function useSwitch(change: () => Promise<void>): Action<[]> {
    const go = useGo();
    return useAction(async () => {
        await change();
        go.startAt('Dashboard');
    });
}

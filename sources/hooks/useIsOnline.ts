import { useConnection } from './useConnection';
import { useLive } from './useLive';

export function useIsOnline(): boolean {
    return useLive(useConnection().live.link, ({ phase }) => phase === 'online');
}

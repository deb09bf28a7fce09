import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';

export function useUnreadCount(): number {
    return useLive(useConnection().traffic.unread);
}

import type { Capabilities } from '@/station/model/capabilities';
import { useConnection } from './useConnection';
import { useLive } from './useLive';

export function useCapabilities(): Capabilities {
    return useLive(useConnection().live.capabilities);
}

import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import type { Picture } from '@/station/monitor/picture';
import type { Meters } from '@/station/monitor/scope';

export function usePicture<Value>(select: (picture: Picture) => Value): Value {
    return useLive(useConnection().monitor.scope.picture, select);
}

export function useMeters<Value>(select: (meters: Meters) => Value): Value {
    return useLive(useConnection().monitor.scope.meters, select);
}

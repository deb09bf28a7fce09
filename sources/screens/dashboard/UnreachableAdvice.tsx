import type { ReactNode } from 'react';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { LocalNetworkNotice } from '@/screens/stations/LocalNetworkNotice';
import { hasFault } from '@/station/model/stationError';

export function UnreachableAdvice(): ReactNode {
    const { live, stationId } = useConnection();
    const host = useLive(useRuntime().stations, (all) => all.get(stationId)?.address.host);
    const isUnreachable = useLive(
        live.link,
        ({ phase, problem }) => phase === 'offline' && hasFault(problem, 'unreachable', 'noAnswer'),
    );
    return isUnreachable && host !== undefined && <LocalNetworkNotice host={host} />;
}

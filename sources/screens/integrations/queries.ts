import type { UseQueryResult } from '@tanstack/react-query';
import { useStationQuery } from '@/hooks/useStationQuery';
import type { Integration, IntegrationKind } from '@/station/model/integrations';
import type { WifiState } from '@/station/model/wifi';

export const POLL_MS = 10_000;
/** Each look makes the station run several NetworkManager commands. */
const WIFI_POLL_MS = 30_000;

export function useIntegration(kind: IntegrationKind): UseQueryResult<Integration | null> {
    return useStationQuery({
        key: ['integrations', kind],
        read: (driver) => driver.integrations.read(kind),
        pollMs: POLL_MS,
    });
}

export function useWifiState(): UseQueryResult<WifiState | null> {
    return useStationQuery({ key: ['wifi', 'state'], read: (driver) => driver.wifi.read(), pollMs: WIFI_POLL_MS });
}

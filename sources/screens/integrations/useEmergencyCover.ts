import type { UseQueryResult } from '@tanstack/react-query';
import { useStationQuery } from '@/hooks/useStationQuery';
import type { EmergencyCover } from '@/station/model/integrations';

export function useEmergencyCover(): UseQueryResult<EmergencyCover> {
    return useStationQuery({ key: ['integrations', 'cover'], read: (driver) => driver.integrations.emergencyCover() });
}

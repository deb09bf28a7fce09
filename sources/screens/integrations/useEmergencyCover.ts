import type { UseQueryResult } from '@tanstack/react-query';
import { useStationQuery } from '@/hooks/useStationQuery';
import { emergencyCoverOf } from '@/station/integrations/condition';
import type { EmergencyCover } from '@/station/model/integrations';

export function useEmergencyCover(): UseQueryResult<EmergencyCover> {
    return useStationQuery({
        key: ['integrations', 'bot', 'cover'],
        read: async (driver) => emergencyCoverOf(await driver.integrations.read('bot')),
    });
}

import type { StationCore } from '@/station/core';

export type Incidents = object;

export function keepIncidents(_core: StationCore): Incidents {
    return {};
}

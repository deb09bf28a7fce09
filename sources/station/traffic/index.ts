import type { StationCore } from '@/station/core';

export type Traffic = object;

export function keepTraffic(_core: StationCore): Traffic {
    return {};
}

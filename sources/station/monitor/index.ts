import type { StationCore } from '@/station/core';

export type Monitor = object;

export function createMonitor(_core: StationCore): Monitor {
    return {};
}

import type { StationCore } from '@/station/core';

export type ConfigLibrary = object;

export function keepConfigs(_core: StationCore): ConfigLibrary {
    return {};
}

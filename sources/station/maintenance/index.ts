import type { ConfigLibrary } from '@/station/config';
import type { StationCore } from '@/station/core';

export type Restarts = object;

export function createRestarts(_core: StationCore, _configs: ConfigLibrary): Restarts {
    return {};
}

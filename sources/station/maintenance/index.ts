import type { ConfigLibrary } from '@/station/config';
import type { StationCore } from '@/station/core';
import type { Readable } from '@/storage/readable';
import { adoptPendingAccess } from './pendingAccess';
import { createRestartFollower, type RestartFollower, type RestartOutcome } from './restartFollower';

/** Everything that takes the station down, followed until it is back, whichever screen is open. */
export interface Restarts extends Omit<RestartFollower, 'follow'> {
    isTryingNewAccess: Readable<boolean>;
    restart(): Promise<RestartOutcome | null>;
}

export function createRestarts(core: StationCore, _configs: ConfigLibrary): Restarts {
    const { follow, ...follower } = createRestartFollower(core);
    return {
        ...follower,
        isTryingNewAccess: adoptPendingAccess(core),
        restart: () => follow({ cause: 'restart', ask: core.driver.maintenance.restart }),
    };
}

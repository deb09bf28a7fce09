import type { ConfigLibrary } from '@/station/config';
import type { StationCore } from '@/station/core';
import type { CarrierOrder } from '@/station/model/maintenance';
import type { StationStatus } from '@/station/model/status';
import type { Readable } from '@/storage/readable';
import { adoptPendingAccess } from './pendingAccess';
import { createRestartFollower, type RestartFollower } from './restartFollower';
import { createUpdateFollower, type UpdateFollower } from './updateFollower';

/**
 * Everything that takes the station down and brings it back. A command resolves when the station agrees, and
 * `current` follows it from there, whichever screen is open.
 */
export interface Restarts extends Pick<RestartFollower, 'current' | 'dismiss'> {
    isTryingNewAccess: Readable<boolean>;
    updates: UpdateFollower;
    restart(): Promise<void>;
    switchCarrier(order: CarrierOrder): Promise<void>;
}

export function createRestarts(core: StationCore, configs: ConfigLibrary): Restarts {
    const { maintenance } = core.driver;
    const follower = createRestartFollower(core);

    return {
        current: follower.current,
        dismiss: follower.dismiss,
        isTryingNewAccess: adoptPendingAccess(core),
        updates: createUpdateFollower(core, configs, follower),
        restart: () => follower.request({ cause: 'restart' }, maintenance.restart),
        switchCarrier(order) {
            const isApplied = ({ carriers }: StationStatus): boolean => carriers.length === (order.enabled ? 2 : 1);
            return follower.request({ cause: order.enabled ? 'carrierOn' : 'carrierOff', isApplied }, async () => {
                await configs.keepCopy('carrier');
                await maintenance.switchCarrier(order);
            });
        },
    };
}

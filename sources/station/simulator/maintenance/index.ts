import type { Cell } from '../cell';
import type { SimulatedConfig } from '../config';

export interface SimulatedMaintenance {
    restart(): void;
}

const STOP_AFTER_MS = 500;
const DOWN_FOR_MS = 1500;

export function simulateMaintenance({ log, power, timers }: Cell, _config: SimulatedConfig): SimulatedMaintenance {
    return {
        restart() {
            log('warn', 'Service control', `scheduling restart in ${STOP_AFTER_MS}ms`);
            timers.after(STOP_AFTER_MS, () => power.restart(DOWN_FOR_MS));
        },
    };
}

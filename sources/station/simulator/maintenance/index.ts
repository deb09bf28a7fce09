import type { Cell } from '../cell';
import type { SimulatedConfig } from '../config';

export type SimulatedMaintenance = object;

export function simulateMaintenance(_cell: Cell, _config: SimulatedConfig): SimulatedMaintenance {
    return {};
}

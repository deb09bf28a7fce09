import type { Cell } from '../cell';
import type { SimulatedConfig } from '../config';

export type SimulatedWhitelist = object;

export function simulateWhitelist(_cell: Cell, _config: SimulatedConfig): SimulatedWhitelist {
    return {};
}

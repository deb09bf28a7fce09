import type { Cell } from '../cell';
import type { SimulatedConfig } from '../config';

export type SimulatedIntegrations = object;

export function simulateIntegrations(_cell: Cell, _config: SimulatedConfig): SimulatedIntegrations {
    return {};
}

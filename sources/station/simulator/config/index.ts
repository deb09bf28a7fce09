import type { Cell } from '../cell';

export type SimulatedConfigOptions = object;
export type SimulatedConfig = object;

export function simulateConfig(_cell: Cell, _options: SimulatedConfigOptions): SimulatedConfig {
    return {};
}

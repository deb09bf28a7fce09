import type { Cell } from '../cell';
import type { SimulatedConfig } from '../config';

export type SimulatedInstruments = object;

export function simulateInstruments(_cell: Cell, _config: SimulatedConfig): SimulatedInstruments {
    return {};
}

import { simulateCalls, type SimulatedCalls } from './calls';
import { simulateConversations } from './conversations';
import { simulateEmergencies, type SimulatedEmergencies } from './emergencies';
import { createFleet } from './fleet';
import { simulateRadios, type SimulatedRadios } from './radios';
import { simulateStatus, type SimulatedStatus } from './status';
import { createWorld, type World, type WorldOptions } from './world';

export interface CellOptions extends WorldOptions {
    radioCount?: number;
}

/** The radios on the air and what they are doing, which the rest of the simulator builds on. */
export interface Cell extends World {
    radios: SimulatedRadios;
    status: SimulatedStatus;
    calls: SimulatedCalls;
    emergencies: SimulatedEmergencies;
}

export function simulateCell(options: CellOptions): Cell {
    const world = createWorld(options);
    const radios = simulateRadios(world, createFleet(options.radioCount));
    const status = simulateStatus(world, radios);
    const calls = simulateCalls(world, status);
    if (world.lively) simulateConversations(world, radios, calls);
    return { ...world, radios, status, calls, emergencies: simulateEmergencies(world, radios) };
}

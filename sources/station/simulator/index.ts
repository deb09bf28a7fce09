import type { Snapshot } from '@/station/model/events';
import { simulateCell, type Cell, type CellOptions } from './cell';
import { simulateConfig, type SimulatedConfig, type SimulatedConfigOptions } from './config';
import { simulateInstruments, type SimulatedInstruments } from './instruments';
import { simulateIntegrations, type SimulatedIntegrations } from './integrations';
import { simulateMaintenance, type SimulatedMaintenance } from './maintenance';
import { simulateTraffic, type SimulatedTraffic } from './traffic';
import { simulateWhitelist, type SimulatedWhitelist } from './whitelist';

export type SimulatorOptions = CellOptions & SimulatedConfigOptions;

/** How a station behaves. The demo driver and both stand-in servers are wire formats over this. */
export interface Simulator extends Cell {
    traffic: SimulatedTraffic;
    instruments: SimulatedInstruments;
    config: SimulatedConfig;
    whitelist: SimulatedWhitelist;
    maintenance: SimulatedMaintenance;
    integrations: SimulatedIntegrations;
    snapshot(): Omit<Snapshot, 'capabilities'>;
}

/** The station is off until `power.boot()`, so that its owner can listen first. */
export function createSimulator(options: SimulatorOptions = {}): Simulator {
    const cell = simulateCell(options);
    const config = simulateConfig(cell, options);
    return {
        ...cell,
        config,
        traffic: simulateTraffic(cell),
        instruments: simulateInstruments(cell, config),
        whitelist: simulateWhitelist(cell, config),
        maintenance: simulateMaintenance(cell, config),
        integrations: simulateIntegrations(cell, config),
        snapshot: () => ({
            status: cell.status.current(),
            radios: [...cell.radios.registered.values()],
            signals: new Map(cell.radios.signals),
            talkgroupNames: new Map(cell.radios.talkgroupNames),
            calls: [...cell.calls.active.values()],
            emergencies: [...cell.emergencies.active.values()],
        }),
    };
}

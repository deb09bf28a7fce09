import { carrierEdits, carrierSetupIn } from '@/station/maintenance/carrierKeys';
import type { CarrierOrder, CarrierSetup } from '@/station/model/maintenance';
import { StationError } from '@/station/model/stationError';
import type { Cell } from '../cell';
import type { SimulatedConfig } from '../config';
import { simulateUpdates, type SimulatedUpdates } from './updates';

export interface SimulatedMaintenance {
    updates: SimulatedUpdates;
    /** From 0 to 100. Null is a station with no panel. */
    brightness: number | null;
    setBrightness(percent: number): void;
    restart(afterMs?: number): void;
    shutDown(): void;
    carrierSetup(): CarrierSetup;
    switchCarrier(order: CarrierOrder): void;
}

const STOP_AFTER_MS = 500;
const DOWN_FOR_MS = 1400;

export function simulateMaintenance(cell: Cell, config: SimulatedConfig): SimulatedMaintenance {
    const { log, power, timers } = cell;

    function schedule(action: string, afterMs: number, run: () => void): void {
        log('warn', 'Service control', `scheduling ${action} in ${afterMs}ms`);
        timers.after(afterMs, run);
    }

    const restart = (afterMs = STOP_AFTER_MS): void => schedule('restart', afterMs, () => power.restart(DOWN_FOR_MS));

    const maintenance: SimulatedMaintenance = {
        restart,
        shutDown: () => schedule('shutdown', STOP_AFTER_MS, power.halt),
        updates: simulateUpdates(cell, restart),
        brightness: 70,
        setBrightness(percent) {
            if (maintenance.brightness === null) throw new StationError('refused', 'The station has no screen');
            maintenance.brightness = percent;
        },
        carrierSetup: () => carrierSetupIn(config.values()),
        switchCarrier(order) {
            const lacksNumber = order.enabled && (order.number ?? maintenance.carrierSetup().number) === null;
            if (lacksNumber) throw new StationError('refused', 'The secondary carrier needs a number');
            config.patch(carrierEdits(order));
            restart();
        },
    };
    return maintenance;
}

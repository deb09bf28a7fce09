import { valueAt } from '@/station/config/document/values';
import { createListeners } from '@/station/link/listeners';
import type { Unsubscribe } from '@/station/model/events';
import type { SdrState, StationDetails } from '@/station/model/instruments';
import type { Cell } from '../cell';
import type { SimulatedConfig } from '../config';
import { createRandom } from '../random';
import { COMPUTER, readBoard, type BoardReadings } from './board';
import { measureSignal, type RfMeasurement } from './signal';

export interface SimulatedInstruments {
    transmitter: { evmPct: number; sdrState: SdrState };
    /** Whether RF frames fall due. At first they do only on a lively station. */
    streamRf(isOn: boolean): void;
    /** Five times a second. Nothing is computed until the listener measures. */
    onRfDue(listener: () => void): Unsubscribe;
    onSensorsDue(listener: () => void): Unsubscribe;
    measureRf(): RfMeasurement;
    readBoard(): BoardReadings;
    details(): StationDetails;
}

const RF_EVERY_MS = 200;
const SENSORS_EVERY_MS = 2000;
const FIRST_HOST_UPTIME_MS = 9 * 86_400_000;

export function simulateInstruments(cell: Cell, config: SimulatedConfig): SimulatedInstruments {
    const { calls, power, status, timers } = cell;
    // Apart from the cell's own, so that watching the instruments does not change what the radios do.
    const random = createRandom(1);
    const due = createListeners<{ rf: undefined; sensors: undefined }>();
    const transmitter: SimulatedInstruments['transmitter'] = { evmPct: 3.8, sdrState: 'ok' };
    const hostStartedAt = Date.now() - FIRST_HOST_UPTIME_MS;
    const load = (): number => Math.min(1, 0.23 * status.current().carriers.length + 0.03 * calls.active.size);
    let isStreaming = cell.lively;
    let isPlanned = false;

    function planFrame(): void {
        if (isPlanned || !isStreaming || !due.has('rf') || !power.isOn()) return;
        isPlanned = true;
        timers.after(RF_EVERY_MS, () => {
            isPlanned = false;
            planFrame();
            if (isStreaming) due.tell('rf', undefined);
        });
    }

    power.on('boot', () => {
        isPlanned = false;
        planFrame();
        timers.every(SENSORS_EVERY_MS, () => due.tell('sensors', undefined));
    });

    return {
        transmitter,
        streamRf(isOn) {
            isStreaming = isOn;
            planFrame();
        },
        onRfDue(listener) {
            const stop = due.on('rf', listener);
            planFrame();
            return stop;
        },
        onSensorsDue: (listener) => due.on('sensors', listener),
        measureRf: () => measureSignal(status.current().carriers, transmitter.evmPct, random),
        readBoard: () => readBoard(load(), random),
        details: () => ({
            ...COMPUTER,
            mcc: Number(valueAt(config.running(), ['net_info', 'mcc'])),
            mnc: Number(valueAt(config.running(), ['net_info', 'mnc'])),
            cpuLoadPct: Math.round(load() * 100),
            cpuTempC: readBoard(load(), random).cpuTempC,
            hostUptimeS: Math.floor((Date.now() - hostStartedAt) / 1000),
        }),
    };
}

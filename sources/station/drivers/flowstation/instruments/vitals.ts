import { readingOf, type GaugeReading, type SensorKind, type VitalsReport } from '@/station/model/instruments';
import type { FlowFrame } from '../frames';

/** A Raspberry Pi's supply input. */
const SUPPLY = /^EXT5V$/;
/** What Linux calls the processor's thermometer on Arm boards, Intel and AMD. */
const PROCESSOR = /cpu|soc|package|pkg|tctl|tdie/i;

/** The station lists whatever sensors its computer has, so each gauge names the one that it shows. */
export function hostVitals({ sensors, total_power_w }: FlowFrame<'sys_health'>): VitalsReport {
    function first(kind: SensorKind, name?: RegExp): GaugeReading | null {
        const found = sensors.find((sensor) => sensor.kind === kind && (name?.test(sensor.name) ?? true));
        return found ? { value: found.value, sensor: found.name } : null;
    }

    return {
        sensors,
        gauges: {
            voltage: first('voltage', SUPPLY) ?? first('voltage'),
            current: first('current'),
            power: readingOf(total_power_w),
            cpuTemperature: first('temperature', PROCESSOR),
        },
    };
}

export function sdrVitals({ temperature_c, tx_gains, rx_gains }: FlowFrame<'sdr_health'>): VitalsReport {
    return { gauges: { sdrTemperature: readingOf(temperature_c) }, txGains: tx_gains, rxGains: rx_gains };
}

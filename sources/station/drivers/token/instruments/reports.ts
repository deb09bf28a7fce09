import {
    MAX_IQ_POINTS,
    modulationOf,
    readingOf,
    type GaugeReading,
    type RfReport,
    type VitalsReport,
} from '@/station/model/instruments';
import type { TokenFrame } from '../frames';

export function toRfReport(event: Omit<TokenFrame<'rf'>, 'sdrTempC'>): RfReport {
    const { centerHz, spanHz, binsDbfs, iq, iqCarrier, evmPct, merDb, sdrState, ...figures } = event;
    const isTuned = centerHz !== null && spanHz !== null;
    return {
        frame: isTuned ? { centerHz, spanHz, binsDbfs, iq: iq.slice(0, MAX_IQ_POINTS), iqCarrier } : undefined,
        quality: { ...figures, ...modulationOf(evmPct, merDb) },
        sdrState,
    };
}

function powerOf({ powerW, voltageV, currentA }: TokenFrame<'health'>): GaugeReading | null {
    if (powerW !== null || voltageV === null || currentA === null) return readingOf(powerW);
    return { value: voltageV * currentA, isDerived: true };
}

export function toVitals(health: TokenFrame<'health'>): VitalsReport {
    const { sensors, txGains, rxGains, secondaryCarrier } = health;
    return {
        sensors,
        txGains,
        rxGains,
        secondaryCarrier,
        gauges: {
            voltage: readingOf(health.voltageV),
            current: readingOf(health.currentA),
            power: powerOf(health),
            cpuTemperature: readingOf(health.cpuTempC),
            // A station may give this only with its RF frames.
            sdrTemperature: readingOf(health.sdrTempC) ?? undefined,
        },
    };
}

import { isEqual, omitBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { StationCore } from '@/station/core';
import type { Instant } from '@/station/model/identity';
import { GAUGES, type Gauge, type GaugeReading, type VitalsReport } from '@/station/model/instruments';
import type { Readable } from '@/storage/readable';
import { extendTrail, type Trail, type TrailShape } from './trail';

export interface GaugeHistory extends GaugeReading {
    at: Instant;
    trail: Trail;
}

export interface Vitals extends Required<Omit<VitalsReport, 'gauges'>> {
    gauges: Partial<Record<Gauge, GaugeHistory | null>>;
}

const TREND: TrailShape = { stepMs: 2000, spanMs: 305_000 };
const UNKNOWN: Vitals = { gauges: {}, sensors: [], txGains: [], rxGains: [], secondaryCarrier: null };

function withReport(vitals: Vitals, report: VitalsReport): Vitals {
    const gauges = { ...vitals.gauges };
    for (const gauge of GAUGES) {
        const reading = report.gauges[gauge];
        if (reading === undefined) continue;
        const earlier = gauges[gauge]?.sensor === reading?.sensor ? gauges[gauge]?.trail : undefined;
        gauges[gauge] = reading && {
            ...reading,
            at: Date.now(),
            trail: extendTrail(earlier ?? [], reading.value, TREND),
        };
    }
    // Gains come again and again unchanged, and must not redraw their rows each time.
    const changed = omitBy(report, (part, name) => isEqual(part, vitals[name]));
    return { ...vitals, ...changed, gauges };
}

/** The station sends these unasked, so their trends are already there when a screen opens. */
export function followVitals({ driver, batch }: StationCore): Readable<Vitals> {
    let vitals = UNKNOWN;
    const store = createStore(() => vitals);
    const publish = (): void => store.setState(vitals, true);

    driver.events.on('snapshot', () => {
        vitals = UNKNOWN;
        publish();
    });
    driver.instruments.onVitals((report) => {
        vitals = withReport(vitals, report);
        batch(publish);
    });
    return store;
}

import { z } from 'zod';
import { createListeners } from '@/station/link/listeners';
import { caption, figure } from '@/station/link/measurements';
import { readingOf, type Instruments, type VitalsReport } from '@/station/model/instruments';
import type { TokenWire } from '../frames';
import { toRfReport, toVitals } from './reports';

const details = z.object({
    mcc: figure,
    mnc: figure,
    hostname: caption,
    os: caption,
    sdr: caption,
    cpuModel: caption,
    cpuCores: figure,
    cpuLoadPct: figure,
    cpuTempC: figure,
    memoryUsedMb: figure,
    memoryTotalMb: figure,
    hostUptimeS: figure,
});

export function createInstruments({ api, frames }: TokenWire): Instruments {
    const { on, tell } = createListeners<{ vitals: VitalsReport }>();
    frames.on('snapshot', ({ health }) => health && tell('vitals', toVitals(health)));
    frames.on('health', (health) => tell('vitals', toVitals(health)));

    return {
        plotsGeneratedSignal: false,
        watchRf: (listener) =>
            frames.on('rf', ({ sdrTempC, ...signal }) => {
                tell('vitals', { gauges: { sdrTemperature: readingOf(sdrTempC) } });
                listener(toRfReport(signal));
            }),
        onVitals: (listener) => on('vitals', listener),
        readDetails: () => api.json(details, { path: '/details' }),
    };
}

import { joinStops } from '@/station/model/events';
import type { Instruments } from '@/station/model/instruments';
import type { FlowWire } from '../frames';
import { readDetails } from './details';
import { toQuality, toRfFrame } from './signal';
import { hostVitals, sdrVitals } from './vitals';

export function createInstruments({ api, frames, isStandingBy }: FlowWire): Instruments {
    return {
        plotsGeneratedSignal: true,
        watchRf(listener) {
            return joinStops([
                frames.on('tx_visual', (frame) => listener({ frame: toRfFrame(frame) })),
                frames.on('tx_quality', (frame) => listener({ quality: toQuality(frame) })),
            ]);
        },
        onVitals(listener) {
            frames.on('sys_health', (frame) => listener(hostVitals(frame)));
            frames.on('sdr_health', (frame) => listener(sdrVitals(frame)));
            frames.on('snapshot', ({ last_sys_health, last_sdr_health }) => {
                if (last_sys_health) listener(hostVitals(last_sys_health));
                if (last_sdr_health && !isStandingBy()) listener(sdrVitals(last_sdr_health));
            });
        },
        readDetails: () => readDetails(api),
    };
}

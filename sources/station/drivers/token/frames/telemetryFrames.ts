import { z } from 'zod';
import { orNull } from '@/station/link/decoding';
import { centerFrequency, figure, frequencySpan, samples } from '@/station/link/measurements';
import { SDR_STATES, type IqPoint } from '@/station/model/instruments';

const isPoint = (point: unknown): boolean =>
    Array.isArray(point) && Number.isFinite(point[0]) && Number.isFinite(point[1]);

export const telemetryFrames = {
    rf: z.object({
        centerHz: orNull(centerFrequency),
        spanHz: orNull(frequencySpan),
        binsDbfs: samples<number>(Number.isFinite),
        iq: samples<IqPoint>(isPoint),
        iqCarrier: orNull(z.int()),
        evmPct: figure,
        merDb: figure,
        sdrState: orNull(z.enum(SDR_STATES)),
        sdrTempC: figure,
        paprDb: figure,
        carrierLeakageDb: figure,
        occupiedBandwidthHz: figure,
        amplitudeImbalanceDb: figure,
        phaseImbalanceDeg: figure,
    }),
};

import { range } from 'es-toolkit';
import { MAX_IQ_POINTS, modulationOf, type RfFrame, type TxQuality } from '@/station/model/instruments';
import type { FlowFrame } from '../frames';

const IQ_PER_COUNT = 1.5 / 32_767;

export function toRfFrame(frame: FlowFrame<'tx_visual'>): RfFrame {
    const interleaved = frame.constellation_iq;
    const coordinate = (index: number): number => (interleaved[index] ?? 0) * IQ_PER_COUNT;
    const pointCount = Math.min(Math.floor(interleaved.length / 2), MAX_IQ_POINTS);
    return {
        centerHz: frame.center_freq_hz,
        spanHz: frame.sample_rate,
        binsDbfs: frame.spectrum_db_tenths.map((tenths) => tenths / 10),
        iq: range(pointCount).map((point) => [coordinate(2 * point), coordinate(2 * point + 1)]),
        iqCarrier: frame.constellation_carrier?.[0] ?? null,
    };
}

export function toQuality(frame: FlowFrame<'tx_quality'>): TxQuality {
    return {
        ...modulationOf(frame.evm_pct, null),
        paprDb: frame.papr_db,
        carrierLeakageDb: frame.carrier_leakage_db,
        occupiedBandwidthHz: frame.occupied_bandwidth_hz,
        amplitudeImbalanceDb: frame.iq_amplitude_imbalance_db,
        phaseImbalanceDeg: frame.iq_phase_imbalance_deg,
    };
}

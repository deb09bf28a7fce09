import { clamp } from 'es-toolkit';
import type { RfMeasurement } from '@/station/simulator/instruments/signal';
import type { FlowServer } from '../flowServer';

type WireCarrier = [number: number, hz: number | null];

const MAX_POINTS = 192;
const FRAMES_PER_QUALITY = 5;
const RMS_DBFS = -6.1;

const toCount = (coordinate: number): number => Math.round(clamp(coordinate / 1.5, -1, 1) * 32_767);

function toVisual({ frame, quality }: RfMeasurement, carriers: WireCarrier[]): object {
    return {
        carriers,
        center_freq_hz: frame.centerHz,
        constellation_carrier: carriers[0],
        constellation_iq: frame.iq.slice(0, MAX_POINTS).flat().map(toCount),
        peak_dbfs: RMS_DBFS + (quality.paprDb ?? 0),
        rms_dbfs: RMS_DBFS,
        sample_rate: frame.spanHz,
        spectrum_db_tenths: frame.binsDbfs.map((dbfs) => Math.round(dbfs * 10)),
    };
}

function toQuality({ quality }: RfMeasurement, carriers: WireCarrier[]): object {
    return {
        carrier_leakage_db: quality.carrierLeakageDb,
        dc_offset_i: 0.0004,
        dc_offset_q: -0.0002,
        evm_carrier: carriers[0],
        evm_pct: quality.evmPct,
        iq_amplitude_imbalance_db: quality.amplitudeImbalanceDb,
        iq_phase_imbalance_deg: quality.phaseImbalanceDeg,
        occupied_bandwidth_hz: quality.occupiedBandwidthHz,
        papr_db: quality.paprDb,
    };
}

/** Every client gets these frames, and cannot turn them off. */
export function serveSignal({ audience, simulator: { instruments, power, status } }: FlowServer): void {
    let visual: object | null = null;
    let quality: object | null = null;
    let sent = 0;

    audience.addToSnapshot(() => ({ last_tx_quality: quality, last_tx_visual: visual }));
    power.on('halt', () => (visual = quality = null));

    instruments.onRfDue(() => {
        if (audience.size() === 0) return;
        const measured = instruments.measureRf();
        const carriers = status.current().carriers.map(({ number, downlinkHz }): WireCarrier => [number, downlinkHz]);
        visual = toVisual(measured, carriers);
        audience.send({ ...visual, type: 'tx_visual' });

        if (sent++ % FRAMES_PER_QUALITY !== 0) return;
        quality = toQuality(measured, carriers);
        audience.send({ ...quality, type: 'tx_quality' });
    });
}

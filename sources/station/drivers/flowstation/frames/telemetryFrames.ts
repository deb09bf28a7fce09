import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';
import { centerFrequency, figure, frequencySpan, samples, sensorList } from '@/station/link/measurements';

/** The fork can run further cells, whose signals must not be mixed into the first one's. */
const cell = z.literal(0).nullish();

const gains = usableEntries(z.tuple([z.string(), z.number()]).transform(([stage, db]) => ({ stage, db }))).catch([]);

export const telemetryFrames = {
    tx_visual: z.object({
        cell,
        center_freq_hz: centerFrequency,
        sample_rate: frequencySpan,
        spectrum_db_tenths: samples<number>(Number.isFinite),
        constellation_iq: samples<number>(Number.isFinite),
        constellation_carrier: orNull(z.tuple([z.int(), z.number()])),
    }),
    tx_quality: z.object({
        cell,
        evm_pct: figure,
        papr_db: figure,
        carrier_leakage_db: figure,
        occupied_bandwidth_hz: figure,
        iq_amplitude_imbalance_db: figure,
        iq_phase_imbalance_deg: figure,
    }),
    sdr_health: z.object({ cell, temperature_c: figure, tx_gains: gains, rx_gains: gains }),
    sys_health: z.object({ total_power_w: figure, sensors: sensorList }),
};

/** The snapshot's last RF frames are left out, because nothing says how old they are. */
export const telemetrySnapshot = {
    last_sdr_health: orNull(telemetryFrames.sdr_health),
    last_sys_health: orNull(telemetryFrames.sys_health),
};

import type { ConfigDocument } from '@/station/model/config';
import { SAMPLE_INTEGRATIONS } from '../integrations/sampleTables';

export const SCHEMA_VERSION = '1.0.0';

const values = {
    config_version: SCHEMA_VERSION,
    stack_mode: 'Bs',
    phy_io: {
        backend: 'SoapySdr',
        soapysdr: {
            tx_freq: 438_025_000,
            rx_freq: 433_025_000,
            sample_rate: 600_000,
            rx_gain_lna: 30,
            tx_gain_pad: 42,
        },
    },
    net_info: { mcc: 901, mnc: 9999 },
    cell_info: {
        freq_band: 4,
        main_carrier: 1521,
        duplex_spacing: 4,
        freq_offset: 0,
        reverse_operation: false,
        location_area: 2,
        colour_code: 1,
        local_ssi_ranges: [[0, 90]],
        system_wide_services: true,
        voice_service: true,
    },
    brew: { host: 'brew.example.invalid', tls: true, username: 262_000_100, password: 'simulated-secret' },
    dashboard: { bind: '0.0.0.0', port: 8080 },
    ...SAMPLE_INTEGRATIONS,
};

export const FACTORY_CONFIG: ConfigDocument = { syntax: 'json', text: `${JSON.stringify(values, null, 2)}\n` };

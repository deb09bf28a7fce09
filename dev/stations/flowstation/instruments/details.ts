import { json } from '../../standIn';
import type { FlowServer } from '../flowServer';

export function serveDetails({ route, simulator: { instruments, status } }: FlowServer): void {
    route('GET /api/system ', () => {
        const details = instruments.details();
        return json({
            config_dir: '/etc/flowstation',
            config_path: '/etc/flowstation/config.toml',
            cpu_cores: details.cpuCores,
            cpu_model: details.cpuModel,
            cpu_pct: details.cpuLoadPct,
            cpu_temp_c: details.cpuTempC,
            hostname: details.hostname,
            os: details.os,
            ram_total_mb: details.memoryTotalMb,
            ram_used_mb: details.memoryUsedMb,
            sdr_name: details.sdr,
            soapy_info: 'Found device 0\n  driver = sx\n  label = sx',
            stack_version: `v${status.current().version}-0f4faa98`,
            uptime_secs: details.hostUptimeS,
        });
    });

    route('GET /api/btsinfo', () => {
        const { mcc, mnc } = instruments.details();
        const carriers = status.current().carriers.map(({ number, downlinkHz, uplinkHz }) => ({
            carrier_num: number,
            rx_freq_hz: uplinkHz,
            tx_freq_hz: downlinkHz,
        }));
        const { carrier_num, rx_freq_hz, tx_freq_hz } = carriers[0] ?? {};
        const shift_hz = rx_freq_hz && tx_freq_hz ? rx_freq_hz - tx_freq_hz : null;
        return json({ carriers, main_carrier: carrier_num, mcc, mnc, rx_freq_hz, shift_hz, tx_freq_hz });
    });
}

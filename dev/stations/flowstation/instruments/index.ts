import { json } from '../../standIn';
import type { FlowServer } from '../flowServer';

export function serveInstruments(server: FlowServer): void {
    const { power, status, timers } = server.simulator;

    // Sent whatever the config says, which makes it the feed's heartbeat.
    power.on('boot', () =>
        timers.every(2000, () => server.audience.send({ sensors: [], total_power_w: null, type: 'sys_health' })),
    );

    server.route('GET /api/system ', () =>
        json({ config_path: '/etc/flowstation/config.toml', stack_version: `v${status.current().version}-0f4faa98` }),
    );
    server.route('GET /api/btsinfo', () => {
        const carriers = status.current().carriers.map(({ number, downlinkHz, uplinkHz }) => ({
            carrier_num: number,
            rx_freq_hz: uplinkHz,
            tx_freq_hz: downlinkHz,
        }));
        return json({ carriers, main_carrier: carriers[0]?.carrier_num });
    });
}

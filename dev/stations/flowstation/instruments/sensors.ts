import type { Gain } from '@/station/model/instruments';
import type { FlowServer } from '../flowServer';

const SDR_HEALTH_EVERY_MS = 10_000;

const toPair = ({ stage, db }: Gain): [string, number] => [stage, db];

export function serveSensors({ audience, simulator: { instruments, power, timers } }: FlowServer): void {
    function sysHealth(): object {
        const { sensors, powerW } = instruments.readBoard();
        return { sensors, total_power_w: powerW };
    }

    function sdrHealth(): object {
        const { rxGains, sdrTempC, txGains } = instruments.readBoard();
        return { rx_gains: rxGains.map(toPair), temperature_c: sdrTempC, tx_gains: txGains.map(toPair) };
    }

    audience.addToSnapshot(() => ({ last_sdr_health: sdrHealth(), last_sys_health: sysHealth() }));
    // Sent whatever the config says, which makes it the feed's heartbeat.
    instruments.onSensorsDue(() => audience.send({ ...sysHealth(), type: 'sys_health' }));
    power.on('boot', () =>
        timers.every(SDR_HEALTH_EVERY_MS, () => audience.send({ ...sdrHealth(), type: 'sdr_health' })),
    );
}

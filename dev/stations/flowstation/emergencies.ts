import type { Emergency } from '@/station/model/emergency';
import { identityIn, secondsSince } from './fields';
import type { FlowServer } from './flowServer';

const DISPATCHER = 9;
const REASONS = { cleared: 'operator clear', radio: 'non-emergency status', timeout: 'timeout', unknown: 'timeout' };

function toWire({ issi, at }: Emergency): object {
    return { dest_ssi: DISPATCHER, issi, started_secs_ago: secondsSince(at) };
}

export function serveEmergencies(server: FlowServer): void {
    const { audience, journal } = server;
    const { emergencies, events } = server.simulator;

    audience.addToSnapshot(() => ({ emergencies: [...emergencies.active.values()].map(toWire) }));

    events.on('emergency', ({ emergency }) => {
        journal.write('WARN', `EMERGENCY: ISSI ${emergency.issi} entered emergency (status to ISSI ${DISPATCHER})`);
        journal.summarise('WARN', `EMERGENCY raised by ISSI ${emergency.issi} (dest ${DISPATCHER})`);
        audience.send({ ...toWire(emergency), type: 'emergency_added' });
    });
    events.on('emergency.ended', ({ issi, end }) => {
        journal.write('INFO', `EMERGENCY: ISSI ${issi} cleared (${REASONS[end.reason]})`);
        journal.summarise('WARN', `EMERGENCY cleared for ISSI ${issi}`);
        audience.send({ issi, type: 'emergency_removed' });
    });

    server.command('emergency_clear', (command) => {
        const issi = identityIn(command, 'issi', journal);
        if (issi !== null && emergencies.active.has(issi)) emergencies.end(issi, 'cleared');
    });
}

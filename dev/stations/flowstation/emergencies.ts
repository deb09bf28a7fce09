import { EMERGENCY_PRIORITY } from '@/station/model/call';
import type { Emergency } from '@/station/model/emergency';
import { identityIn, secondsSince } from './fields';
import type { FlowServer } from './flowServer';

const DISPATCHER = 9;
const REASONS: Record<string, string> = { cleared: 'operator clear', radio: 'non-emergency status' };

function toWire({ issi, at }: Emergency): object {
    return { dest_ssi: DISPATCHER, issi, started_secs_ago: secondsSince(at) };
}

/** A call at emergency priority raises no alarm. It only leaves a line in the log. */
function logEmergencyCalls({ journal, simulator: { events } }: FlowServer): void {
    const logged = new Set<string>();
    events.on('call', ({ call: { id, kind, caller, talkgroup, peer, priority } }) => {
        if (priority !== EMERGENCY_PRIORITY || logged.has(id)) return;
        logged.add(id);
        const target = kind === 'group' ? `GSSI ${talkgroup}` : `ISSI ${peer}`;
        journal.write('INFO', `CMCE: EMERGENCY ${kind} call set-up from ISSI ${caller} to ${target} (priority 15)`);
    });
    events.on('call.ended', ({ id }) => logged.delete(id));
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
        journal.write('INFO', `EMERGENCY: ISSI ${issi} cleared (${REASONS[end.reason] ?? 'timeout'})`);
        journal.summarise('WARN', `EMERGENCY cleared for ISSI ${issi}`);
        audience.send({ issi, type: 'emergency_removed' });
    });

    logEmergencyCalls(server);

    server.command('emergency_clear', (command) => {
        const issi = identityIn(command, 'issi', journal);
        if (issi !== null && emergencies.active.has(issi)) emergencies.end(issi, 'cleared');
    });
}

import { identityIn } from '../fields';
import type { FlowServer } from '../flowServer';

export function serveTraffic(server: FlowServer): void {
    const { audience, journal, simulator } = server;
    audience.addToSnapshot(() => ({ last_heard: [] }));

    simulator.events.on('message', ({ message }) => {
        const text = message.text.replace(/[^\t -~]/g, '').trim();
        audience.send({
            dest_issi: message.to,
            direction: 'tx',
            is_group: false,
            protocol_id: 130,
            source_issi: message.from,
            text,
            type: 'sds_log',
        });
    });
    server.command('sds', (command) => {
        const to = identityIn(command, 'dest_issi', journal);
        if (to !== null && typeof command.message === 'string') simulator.traffic.send(to, command.message);
    });
}

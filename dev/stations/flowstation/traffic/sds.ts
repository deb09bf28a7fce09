import { STATION_ISSI, type Message } from '@/station/model/traffic';
import { GIVE_UP_AFTER_S } from '@/station/simulator/traffic/messages';
import { json } from '../../standIn';
import { identityIn } from '../fields';
import type { FlowServer } from '../flowServer';

const LOG_LENGTH = 500;
const MAX_CHARACTERS = 250;
const WRAPPING_BYTES = 5;
const PROTOCOLS = { text: 130, deliveryReport: 130, position: 10, status: 218, data: 195 };

function toEntry({ direction, from, to, toGroup, content, text }: Message): object {
    return {
        direction: direction === 'out' ? 'tx' : 'rx',
        source_issi: from,
        dest_issi: to,
        is_group: toGroup,
        protocol_id: PROTOCOLS[content],
        text: text.replace(/[^\t -~]/g, '').trim(),
    };
}

export function serveSds({ audience, command, journal, route, simulator: { events, traffic } }: FlowServer): void {
    let newestId = 0;

    events.on('message', ({ message }) => {
        if (Number(message.id) > newestId) {
            newestId = Number(message.id);
            audience.send({ ...toEntry(message), type: 'sds_log' });
        } else if (message.status === 'failed') {
            const reason = `undeliverable within ${GIVE_UP_AFTER_S}s (destination stayed in a call / asleep) — failing`;
            journal.write('WARN', `SDS: ${message.from} -> ${message.to} ${reason}`);
        }
    });

    route('GET /api/sds-log', () => {
        const { messages } = traffic.page(undefined, LOG_LENGTH);
        return json(
            messages.map((message) => ({ ts: journal.localTime(message.at).slice(0, 19), ...toEntry(message) })),
        );
    });

    command('sds', (fields) => {
        const to = identityIn(fields, 'dest_issi', journal);
        const text = fields.message;
        if (to === null || typeof text !== 'string' || text === '') return;
        if (text.length <= MAX_CHARACTERS) return void traffic.send(to, text);
        const size = `${text.length + WRAPPING_BYTES} bytes wrapped, max ${MAX_CHARACTERS + WRAPPING_BYTES}`;
        journal.write('WARN', `SDS: refusing oversized message ${STATION_ISSI}->${to} (${size})`);
    });
}

import type { Issi } from '@/station/model/identity';
import type { Message } from '@/station/model/traffic';
import type { Cell } from '../cell';

export interface SimulatedTraffic {
    send(to: Issi, text: string): Message;
}

export function simulateTraffic({ emit }: Cell): SimulatedTraffic {
    let count = 0;
    return {
        send(to, text) {
            const id = `sds-${++count}`;
            const message: Message = {
                id,
                fingerprint: id,
                stationTime: null,
                from: 9999,
                to,
                toGroup: false,
                direction: 'out',
                content: 'text',
                text,
                at: Date.now(),
                status: 'sent',
            };
            emit({ type: 'message', message });
            return message;
        },
    };
}

import type { Issi } from '@/station/model/identity';
import { STATION_ISSI, type Message, type MessagePage, type MessageStatus } from '@/station/model/traffic';
import type { Cell } from '../cell';

/** Unless it says otherwise, a text to the station, now. */
export type MessageOrder = Pick<Message, 'from'> &
    Partial<Pick<Message, 'to' | 'toGroup' | 'content' | 'text' | 'position' | 'at' | 'status'>>;

export interface SimulatedMessages {
    /** From the station. It fails if the radio stays in an individual call. */
    send(to: Issi, text: string): Message;
    /** Puts any message on the air. */
    transmit(order: MessageOrder): Message;
    settle(id: string, status: MessageStatus): void;
    /** The log outlives restarts. */
    page(older?: string, size?: number): MessagePage;
}

export const GIVE_UP_AFTER_S = 10;
const KEPT_MESSAGES = 2000;
const PAGE_SIZE = 100;

export function simulateMessages({ calls, emit, log, timers }: Cell): SimulatedMessages {
    const newestFirst: Message[] = [];
    let count = 0;

    function transmit({ at, ...order }: MessageOrder): Message {
        const id = String(++count);
        const isOutgoing = order.from === STATION_ISSI;
        const stationTime = at ?? Date.now();
        const message: Message = {
            id,
            at: stationTime,
            fingerprint: id,
            stationTime,
            isFromLog: false,
            to: STATION_ISSI,
            toGroup: false,
            direction: isOutgoing ? 'out' : 'in',
            content: order.position ? 'position' : 'text',
            text: '',
            position: null,
            status: isOutgoing ? 'sent' : null,
            ...order,
        };
        if (newestFirst.unshift(message) > KEPT_MESSAGES) newestFirst.pop();
        if (at === undefined) log('info', 'SDS', `${message.content} from ${message.from} to ${message.to}`);
        emit({ type: 'message', message });
        return message;
    }

    function settle(id: string, status: MessageStatus): void {
        const index = newestFirst.findIndex((message) => message.id === id);
        const before = newestFirst[index];
        if (!before) return;
        const message = { ...before, status };
        newestFirst[index] = message;
        emit({ type: 'message', message });
    }

    return {
        transmit,
        settle,
        send(to, text) {
            const message = transmit({ from: STATION_ISSI, to, text });
            const call = [...calls.active.values()].find(({ caller, peer }) => peer && [caller, peer].includes(to));
            if (call)
                timers.after(GIVE_UP_AFTER_S * 1000, () => calls.active.has(call.id) && settle(message.id, 'failed'));
            return message;
        },
        page(older, size = PAGE_SIZE) {
            const remaining = newestFirst.filter(({ id }) => older === undefined || Number(id) < Number(older));
            const messages = remaining.slice(0, size).map((message) => ({ ...message, isFromLog: true }));
            return { messages, older: remaining.length > size ? (messages.at(-1)?.id ?? null) : null };
        },
    };
}

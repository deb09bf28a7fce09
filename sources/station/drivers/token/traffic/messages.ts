import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';
import { announcePositions } from '@/station/link/positions';
import type { Message, MessageControl } from '@/station/model/traffic';
import type { TokenFrame, TokenWire } from '../frames';
import { wireId } from '../frames/fields';
import { trafficFrames } from '../frames/trafficFrames';

const pageReply = z.object({ messages: usableEntries(trafficFrames.sds), older: orNull(wireId) });

export function createMessages({ api, emit, frames, toPhoneTime }: TokenWire): MessageControl {
    function toMessage({ id, kind, lat, lon, at, status, ...same }: TokenFrame<'sds'>, isFromLog: boolean): Message {
        return {
            ...same,
            // A station may count its ids from the start again after a restart.
            id: `${id} ${at}`,
            at: toPhoneTime(at),
            fingerprint: id,
            stationTime: at,
            isFromLog,
            content: kind === 'text' && same.text.trim() === '' ? 'data' : kind,
            position: lat === null || lon === null ? null : { lat, lon },
            status: same.direction === 'out' ? (status ?? 'sent') : null,
        };
    }

    frames.on('sds', (frame) => {
        const message = toMessage(frame, false);
        emit({ type: 'message', message });
        announcePositions(emit, [message]);
    });

    return {
        async send(to, text) {
            await api.text({ method: 'POST', path: '/sds', json: { to, text } });
        },
        async page(older) {
            const path = older === undefined ? '/sds' : `/sds?before=${encodeURIComponent(older)}`;
            const reply = await api.json(pageReply, { path });
            const messages = reply.messages.map((entry) => toMessage(entry, true));
            announcePositions(emit, messages);
            return { messages, older: reply.older };
        },
    };
}

import { z } from 'zod';
import { usableEntries } from '@/station/link/decoding';
import { StationError } from '@/station/model/stationError';
import type { BroadcastControl } from '@/station/model/traffic';
import type { FlowWire } from '../frames';

const PATH = '/api/live-sds';
const FOR_EVER = 0;
const entries = usableEntries(z.object({ id: z.int(), text: z.string(), repeat_count: z.int(), sent_count: z.int() }));

export function createCarousel({ api }: FlowWire): BroadcastControl {
    return {
        async list() {
            return (await api.json(entries, { path: PATH })).map(({ id, text, repeat_count, sent_count }) => ({
                id: String(id),
                text,
                talkgroup: null,
                state: sent_count === 0 ? 'pending' : 'sending',
                createdAt: null,
                repeats: { sent: sent_count, total: repeat_count === FOR_EVER ? null : repeat_count },
            }));
        },
        async add(broadcast) {
            if (!('repeats' in broadcast)) throw new StationError('unsupported');
            const json = { text: broadcast.text, repeat_count: broadcast.repeats ?? FOR_EVER };
            await api.text({ method: 'POST', path: PATH, json });
        },
        async cancel(id) {
            await api.text({ method: 'DELETE', path: `${PATH}/${encodeURIComponent(id)}` });
        },
    };
}

import { z } from 'zod';
import { usableEntries } from '@/station/link/decoding';
import { identitySchema } from '@/station/model/identity';
import { BROADCAST_STATES, type BroadcastControl } from '@/station/model/traffic';
import type { TokenWire } from '../frames';
import { stationTime, wireId } from '../frames/fields';

const queueReply = z.object({
    broadcasts: usableEntries(
        z.object({
            id: wireId,
            talkgroup: identitySchema,
            text: z.string(),
            state: z.enum(BROADCAST_STATES),
            createdAt: stationTime,
        }),
    ),
});

export function createBroadcasts({ api, toPhoneTime }: TokenWire): BroadcastControl {
    return {
        async list() {
            const { broadcasts } = await api.json(queueReply, { path: '/broadcasts' });
            return broadcasts.map((entry) => ({ ...entry, createdAt: toPhoneTime(entry.createdAt), repeats: null }));
        },
        async add(broadcast) {
            await api.text({ method: 'POST', path: '/broadcasts', json: broadcast });
        },
        async cancel(id) {
            await api.text({ method: 'POST', path: `/broadcasts/${encodeURIComponent(id)}/cancel` });
        },
    };
}

import { z } from 'zod';
import { parseJson } from '@/station/link/decoding';
import { MAX_IDENTITY } from '@/station/model/identity';
import { canCancel, type Broadcast } from '@/station/model/traffic';
import { json, plain } from '../../standIn';
import type { FlowServer } from '../flowServer';

const MAX_BYTES = 251;
const HOME_DISPLAY_PROTOCOL = 220;
const order = z.object({ text: z.string().trim().catch(''), repeat_count: z.int().min(0).catch(0) });

export function serveLiveSds({ route, simulator }: FlowServer): void {
    const { broadcasts } = simulator.traffic;
    const turning = (): Broadcast[] => broadcasts.list().filter(canCancel);

    route('GET /api/live-sds', () =>
        json(
            turning().map(({ id, text, repeats }) => ({
                id: Number(id),
                protocol_id: HOME_DISPLAY_PROTOCOL,
                repeat_count: repeats?.total ?? 0,
                sent_count: repeats?.sent,
                source_issi: MAX_IDENTITY,
                text,
            })),
        ),
    );
    route('POST /api/live-sds', ({ body }) => {
        const { data } = order.safeParse(parseJson(body));
        if (!data) return plain('invalid JSON: expected an object', 400);
        if (data.text === '' || Buffer.byteLength(data.text) > MAX_BYTES) {
            return plain(`text required, max ${MAX_BYTES} chars`, 400);
        }
        broadcasts.add({ text: data.text, repeats: data.repeat_count || null });
        return plain('OK');
    });
    route('DELETE /api/live-sds/', ({ path }) => {
        const id = /\/([1-9]\d*)$/.exec(path)?.[1];
        if (id === undefined) return plain('invalid id', 400);
        if (turning().some((entry) => entry.id === id)) broadcasts.cancel(id);
        return plain('OK');
    });
    route('DELETE /api/live-sds', () => {
        for (const { id } of turning()) broadcasts.cancel(id);
        return plain('OK');
    });
}

import { z } from 'zod';
import { usableEntries } from '@/station/link/decoding';
import type { PagingControl } from '@/station/model/integrations';
import type { FlowWire } from '../frames';
import { callSlowRoute, done } from './slowRoute';

const LOG_ROUTE = '/api/dapnet-log';

const log = usableEntries(
    z.object({
        ts: z.string(),
        direction: z.string().transform((direction) => (direction === 'tx' ? 'out' : 'in')),
        callsign: z.string(),
        recipient: z.string(),
        text: z.string(),
    }),
);

export function createPaging({ api, clock, frames }: FlowWire): PagingControl {
    return {
        send({ text, callsigns, groups, emergency }) {
            const json = { text, callSignNames: callsigns, transmitterGroupNames: groups, emergency };
            return callSlowRoute(api, done, { method: 'POST', path: '/api/dapnet/send', json });
        },
        async readLog() {
            const entries = await api.json(log, { path: LOG_ROUTE });
            return entries.map(({ ts, ...page }) => ({ ...page, at: clock.fromStamp(ts) }));
        },
        clearLog: () => api.json(done, { method: 'DELETE', path: LOG_ROUTE }),
        onPage: (listener) => frames.on('dapnet_log', listener),
    };
}

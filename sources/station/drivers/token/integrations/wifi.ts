import { omit } from 'es-toolkit';
import { z } from 'zod';
import { nullIfUnsupported } from '@/station/integrations/absence';
import { orNull, usableEntries } from '@/station/link/decoding';
import type { HttpRequest } from '@/station/link/http';
import type { WifiChange, WifiControl } from '@/station/model/wifi';
import type { TokenWire } from '../frames';

const state = z.object({
    radioOn: z.boolean(),
    joined: z.object({ name: z.string(), signal: orNull(z.number()), ipAddress: orNull(z.string()) }).nullable(),
    saved: usableEntries(z.object({ id: z.string(), name: z.string(), connected: z.boolean() })),
});
const networks = usableEntries(
    z.object({ ssid: z.string(), signal: z.number(), secured: z.boolean(), connected: z.boolean() }),
);

function requestFor(change: WifiChange): HttpRequest {
    switch (change.action) {
        case 'join':
            return { method: 'POST', path: '/wifi/join', json: omit(change, ['action']) };
        case 'rejoin':
            return { method: 'POST', path: `/wifi/saved/${encodeURIComponent(change.id)}/join` };
        case 'forget':
            return { method: 'DELETE', path: `/wifi/saved/${encodeURIComponent(change.id)}` };
        case 'disconnect':
            return { method: 'POST', path: '/wifi/disconnect' };
        case 'radio':
            return { method: 'PUT', path: '/wifi/radio', json: { on: change.on } };
    }
}

export function createWifi({ api }: TokenWire): WifiControl {
    return {
        read: () => api.json(state, { path: '/wifi' }).catch(nullIfUnsupported),
        scan: () => api.json(networks, { path: '/wifi/networks' }),
        apply: async (change) => void (await api.text(requestFor(change))),
    };
}

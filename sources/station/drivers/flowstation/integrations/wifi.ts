import { z } from 'zod';
import { nullIfUnsupported } from '@/station/integrations/absence';
import { orNull, usableEntries } from '@/station/link/decoding';
import type { WifiChange, WifiControl, WifiState } from '@/station/model/wifi';
import type { FlowWire } from '../frames';
import { callSlowRoute, done } from './slowRoute';

/** A route runs up to five NetworkManager steps of 15 s each. */
const timeoutMs = 80_000;
const OPEN_NETWORK = '--';

const statusReply = z.object({
    status: z.object({
        device_present: z.boolean(),
        radio_enabled: z.boolean(),
        connected_ssid: orNull(z.string()),
        ip_address: orNull(z.string()),
        signal: orNull(z.number()),
    }),
});
const savedReply = z.object({
    profiles: usableEntries(z.object({ uuid: z.string(), name: z.string(), active: z.boolean() })),
});
const scanReply = z.object({
    networks: usableEntries(
        z.object({ ssid: z.string(), signal: z.number(), security: z.string(), active: z.boolean() }),
    ),
});

function requestFor(change: WifiChange): { route: string; json?: object } {
    switch (change.action) {
        case 'join':
            return { route: 'connect', json: { ssid: change.ssid, psk: change.password, hidden: change.hidden } };
        case 'rejoin':
            return { route: 'connect', json: { uuid: change.id } };
        case 'forget':
            return { route: 'forget', json: { uuid: change.id } };
        case 'disconnect':
            return { route: 'disconnect' };
        case 'radio':
            return { route: 'radio', json: { enabled: change.on } };
    }
}

export function createWifi({ api }: FlowWire): WifiControl {
    const get = <Reply>(route: string, schema: z.ZodType<Reply>): Promise<Reply> =>
        callSlowRoute(api, schema, { path: `/api/wifi/${route}`, timeoutMs });

    async function read(): Promise<WifiState | null> {
        const [{ status }, { profiles }] = await Promise.all([get('status', statusReply), get('saved', savedReply)]);
        const { connected_ssid: name, ip_address: ipAddress, signal } = status;
        if (!status.device_present) return null;
        return {
            radioOn: status.radio_enabled,
            joined: name === null ? null : { name, signal, ipAddress },
            saved: profiles.map((profile) => ({ id: profile.uuid, name: profile.name, connected: profile.active })),
        };
    }

    return {
        read: () => read().catch(nullIfUnsupported),
        async scan() {
            const { networks } = await get('scan', scanReply);
            return networks.map(({ security, active, ...network }) => ({
                ...network,
                secured: security !== OPEN_NETWORK,
                connected: active,
            }));
        },
        apply(change) {
            const { route, json } = requestFor(change);
            return callSlowRoute(api, done, { method: 'POST', path: `/api/wifi/${route}`, json, timeoutMs });
        },
    };
}

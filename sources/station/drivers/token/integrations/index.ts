import { z } from 'zod';
import { nullIfUnsupported } from '@/station/integrations/absence';
import { hideSecrets } from '@/station/integrations/tables';
import { orNull, usableEntries } from '@/station/link/decoding';
import {
    EMERGENCY_RELAYS,
    INTEGRATION_STATUSES,
    type Integration,
    type IntegrationControl,
    type IntegrationKind,
} from '@/station/model/integrations';
import type { TokenWire } from '../frames';
import { stationTime } from '../frames/fields';

export { createWifi } from './wifi';

const PAGES = '/integrations/paging/pages';

const geoEvent = z.object({
    at: stationTime,
    device: z.string(),
    lat: z.number(),
    lon: z.number(),
    distanceM: z.number(),
    inside: z.boolean(),
    alarmed: z.boolean(),
});
const integration = z.object({
    enabled: z.boolean(),
    status: z.enum(INTEGRATION_STATUSES).catch('unknown'),
    settings: z.record(z.string(), z.json()),
    secretsSet: z.array(z.string()).catch([]),
    lastError: orNull(z.string()),
    server: orNull(z.string()),
    activeCalls: orNull(z.int()),
    emergencies: orNull(z.enum(EMERGENCY_RELAYS)),
    positionsSeen: orNull(z.int()),
    events: usableEntries(geoEvent).catch([]),
});
const pages = usableEntries(
    z.object({
        at: stationTime,
        direction: z.enum(['in', 'out']),
        callsign: z.string(),
        recipient: z.string(),
        text: z.string(),
    }),
);
const saved = z.object({ outcome: z.enum(['saved', 'notStored', 'needsRestart']) });
const verified = z.object({ username: z.string() });
const chats = usableEntries(z.object({ id: z.int(), name: z.string() }));
const delivery = z.object({ sent: z.int().min(1), failure: orNull(z.string()) });

export function createIntegrations({ api, toPhoneTime }: TokenWire): IntegrationControl {
    const post = <Reply>(route: string, json: object, schema: z.ZodType<Reply>): Promise<Reply> =>
        api.json(schema, { method: 'POST', path: `/integrations/${route}`, json });
    const onPhoneClock = <Entry extends { at: number }>(entry: Entry): Entry => ({
        ...entry,
        at: toPhoneTime(entry.at),
    });

    async function read(kind: IntegrationKind): Promise<Integration> {
        const { enabled, ...reply } = await api.json(integration, { path: `/integrations/${kind}` });
        return {
            ...reply,
            kind,
            status: enabled ? reply.status : 'off',
            settings: hideSecrets(reply.settings).settings,
            events: reply.events.map(onPhoneClock),
        };
    }

    return {
        read: (kind) => read(kind).catch(nullIfUnsupported),
        save: async (kind, settings) => (await post(kind, { settings }, saved)).outcome,
        bot: {
            verify: async (token) => (await post('bot/verify', { token }, verified)).username,
            findChats: (token) => post('bot/chats', { token }, chats),
            sendTest: (chatIds, token) => post('bot/test', { token, chats: chatIds }, delivery),
        },
        paging: {
            send: async (page) => void (await api.text({ method: 'POST', path: PAGES, json: page })),
            readLog: async () => (await api.json(pages, { path: PAGES })).map(onPhoneClock),
            clearLog: async () => void (await api.text({ method: 'DELETE', path: PAGES })),
        },
    };
}

import { z } from 'zod';
import { INTEGRATION_KINDS } from '@/station/model/integrations';
import type { WifiChange } from '@/station/model/wifi';
import { json } from '../standIn';
import { DONE, type TokenRequest, type TokenServer } from './tokenServer';

const changes = z.object({ settings: z.record(z.string(), z.json()) });
const botCall = z.object({ token: z.string().optional() });
const botTest = botCall.extend({ chats: z.array(z.int()) });
const page = z.object({
    text: z.string(),
    callsigns: z.array(z.string()),
    groups: z.array(z.string()),
    emergency: z.boolean(),
});
const join = z.object({ ssid: z.string(), password: z.string(), hidden: z.boolean() });

function serveWifi({ route, simulator }: TokenServer): void {
    const { wifi } = simulator.integrations;
    const change = (pattern: string, changeOf: (request: TokenRequest) => WifiChange): void =>
        route(pattern, (request) => {
            wifi.apply(changeOf(request));
            return DONE;
        });

    route('GET /wifi', () => json(wifi.read()));
    route('GET /wifi/networks', () => json(wifi.scan()));
    change('POST /wifi/join', ({ read }) => ({ action: 'join', ...read(join) }));
    change('POST /wifi/saved/:id/join', ({ params }) => ({ action: 'rejoin', id: String(params.id) }));
    change('DELETE /wifi/saved/:id', ({ params }) => ({ action: 'forget', id: String(params.id) }));
    change('POST /wifi/disconnect', () => ({ action: 'disconnect' }));
    change('PUT /wifi/radio', ({ read }) => ({ action: 'radio', ...read(z.object({ on: z.boolean() })) }));
}

export function serveIntegrations(server: TokenServer): void {
    const { route, simulator, stamp } = server;
    const { settings, bot, paging } = simulator.integrations;
    const stamped = (entry: { at: number | null }): object => ({ ...entry, at: entry.at && stamp(entry.at) });

    for (const kind of INTEGRATION_KINDS) {
        route(`GET /integrations/${kind}`, () => {
            const integration = simulator.integrations.read(kind);
            const enabled = integration.status !== 'off';
            return json({ ...integration, enabled, events: integration.events?.map(stamped) });
        });
        route(`POST /integrations/${kind}`, ({ read }) =>
            json({ outcome: settings.save(kind, read(changes).settings) }),
        );
    }

    route('POST /integrations/bot/verify', ({ read }) => json({ username: bot.verify(read(botCall).token) }));
    route('POST /integrations/bot/chats', ({ read }) => json(bot.findChats(read(botCall).token)));
    route('POST /integrations/bot/test', ({ read }) => {
        const { chats, token } = read(botTest);
        return json(bot.sendTest(chats, token));
    });

    route('GET /integrations/paging/pages', () => json(paging.readLog().map(stamped)));
    route('POST /integrations/paging/pages', ({ read }) => {
        paging.send(read(page));
        return DONE;
    });
    route('DELETE /integrations/paging/pages', () => {
        paging.clearLog();
        return DONE;
    });

    serveWifi(server);
}

import { z } from 'zod';
import { StationError } from '@/station/model/stationError';
import type { FlowServer } from '../flowServer';
import { changesIn } from './posted';
import { fieldsOf, okOrNot } from './replies';

const call = z.object({ bot_token: z.string(), chat_ids: z.array(z.number()) });

export function serveBot({ route, simulator }: FlowServer): void {
    const { bot, settings } = simulator.integrations;

    function serve(action: string, run: (token: string, chats: number[]) => object): void {
        route(`POST /api/telegram/${action}`, (request) =>
            okOrNot(() => {
                const posted = changesIn(fieldsOf(request) ?? {}, 'bot');
                const { bot_token, chat_ids } = call.parse({ ...settings.inEffect('bot'), ...posted });
                if (!bot_token) throw new StationError('refused', 'Niciun token setat');
                return run(bot_token, chat_ids);
            }),
        );
    }

    serve('verify', (token) => ({ username: bot.verify(token) }));
    serve('detect', (token) => ({
        chats: bot.findChats(token).map((chat) => ({ ...chat, kind: chat.id < 0 ? 'group' : 'private' })),
    }));
    serve('test', (token, chats) => {
        if (chats.length === 0) throw new StationError('refused', 'Niciun Chat ID setat');
        const { sent, failure } = bot.sendTest(chats, token);
        return { ok: failure === null, sent, error: failure ?? '' };
    });
}

import { z } from 'zod';
import { usableEntries } from '@/station/link/decoding';
import type { BotControl } from '@/station/model/integrations';
import type { FlowWire } from '../frames';
import { callSlowRoute, readableReason, SLOW_TIMEOUT_MS } from './slowRoute';

const WAIT_PER_CHAT_MS = 10_000;

const username = z.object({ username: z.string() }).transform((reply) => reply.username);
const chats = z
    .object({ chats: usableEntries(z.object({ id: z.int(), name: z.string() })) })
    .transform((reply) => reply.chats);
const delivery = z
    .object({ sent: z.int().min(1), error: z.string().catch('') })
    .transform(({ sent, error }) => ({ sent, failure: readableReason(error) || null }));

export function createBot({ api }: FlowWire): BotControl {
    const post = (action: string, json: object) => ({ method: 'POST', path: `/api/telegram/${action}`, json }) as const;
    return {
        verify: (bot_token) => callSlowRoute(api, username, post('verify', { bot_token })),
        findChats: (bot_token) => callSlowRoute(api, chats, post('detect', { bot_token })),
        sendTest: (chat_ids, bot_token) =>
            callSlowRoute(api, delivery, {
                ...post('test', { bot_token, chat_ids }),
                timeoutMs: SLOW_TIMEOUT_MS + chat_ids.length * WAIT_PER_CHAT_MS,
            }),
    };
}

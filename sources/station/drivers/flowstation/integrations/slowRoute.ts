import { z } from 'zod';
import type { HttpRequest } from '@/station/link/http';
import type { StationApi } from '@/station/link/stationApi';
import { StationError } from '@/station/model/stationError';

/** The station itself waits up to 10 s for Telegram and 15 s for DAPNET. */
export const SLOW_TIMEOUT_MS = 30_000;

const MAX_REASON_LENGTH = 600;
const IN_ENGLISH: ReadonlyMap<string, string> = new Map([
    ['Niciun token setat', 'No token is set'],
    ['Niciun Chat ID setat', 'No chat is set'],
    ['Config indisponibil', 'Config not available'],
]);

const wifiError = z.object({ kind: z.string(), msg: z.string().default('') });
const failure = z.object({ ok: z.literal(false), error: z.union([z.string(), wifiError]).catch('') });

/** A failed call to Telegram is reported with its URL, which holds the bot's token. */
export function readableReason(reason: string): string {
    return IN_ENGLISH.get(reason) ?? reason.replace(/\/bot[^/\s]+/g, '/bot…').slice(0, MAX_REASON_LENGTH);
}

function faultOf({ error }: z.infer<typeof failure>): StationError {
    const { kind, msg } = typeof error === 'string' ? { kind: 'Failed', msg: error } : error;
    if (kind === 'NotAvailable') return new StationError('unsupported');
    if (kind === 'Timeout') return new StationError('noAnswer');
    return new StationError('refused', readableReason(msg).replace(/^Error: /, '') || null);
}

/** Calls a route that waits on something beyond the station, and that answers 200 even when it fails. */
export async function callSlowRoute<Reply>(
    api: StationApi,
    success: z.ZodType<Reply>,
    request: HttpRequest,
): Promise<Reply> {
    const reply = await api.json(z.unknown(), { timeoutMs: SLOW_TIMEOUT_MS, ...request });
    const parsed = success.safeParse(reply);
    if (parsed.success) return parsed.data;
    const failed = failure.safeParse(reply).data;
    throw failed ? faultOf(failed) : new StationError('badReply');
}

export const done = z.object({ ok: z.literal(true) }).transform(() => undefined);

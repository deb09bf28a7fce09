import { z } from 'zod';
import { StationError } from '@/station/model/stationError';
import { parseJson } from './decoding';
import { isHtml, type HttpReply, type HttpRequest } from './http';

/** Sends a request with the station's credentials, and rejects if they are turned down. */
export type SignedSend = (request: HttpRequest) => Promise<HttpReply>;

/** A station's HTTP routes. Anything but a success rejects with a `StationError`. */
export interface StationApi {
    text(request: HttpRequest): Promise<string>;
    json<Reply>(schema: z.ZodType<Reply>, request: HttpRequest): Promise<Reply>;
}

const MAX_REASON_LENGTH = 600;
const MISSING_ROUTE = [404, 405, 501];
const jsonReason = z.object({ error: z.string() });

function refusal(reply: HttpReply): StationError | null {
    const succeeded = reply.status < 300;
    // FlowStation answers a route that it lacks with its own web page.
    if (succeeded && isHtml(reply)) {
        return new StationError(reply.text.includes('FlowStation') ? 'unsupported' : 'notAStation');
    }
    if (succeeded) return null;

    const stated = jsonReason.safeParse(parseJson(reply.text)).data?.error;
    if (stated === undefined && MISSING_ROUTE.includes(reply.status)) return new StationError('unsupported');
    if (isHtml(reply)) return new StationError('notAStation');
    return new StationError('refused', (stated ?? reply.text).trim().slice(0, MAX_REASON_LENGTH) || null);
}

export function createStationApi(send: SignedSend): StationApi {
    async function text(request: HttpRequest): Promise<string> {
        const reply = await send(request);
        const error = refusal(reply);
        if (error) throw error;
        return reply.text;
    }

    return {
        text,
        async json(schema, request) {
            const parsed = schema.safeParse(parseJson(await text(request)));
            if (!parsed.success) throw new StationError('badReply');
            return parsed.data;
        },
    };
}

import axios, { AxiosError, AxiosHeaders, isAxiosError } from 'axios';
import { originOf, type Address } from '@/station/model/access';
import { LIMITS } from '@/station/model/limits';
import type { Network } from '@/station/model/network';
import { StationError } from '@/station/model/stationError';

export const ANSWER_TIMEOUT_MS = 10_000;
/** As in `Bearer …` or `session=…`. A shorter one would match ordinary words. */
const SECRET_IN_HEADER = /^\w+[ =](.{8,})/;

export interface HttpRequest {
    method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
    /** With its query, already encoded. */
    path: string;
    json?: unknown;
    body?: { text: string; type: string };
    headers?: Record<string, string>;
    timeoutMs?: number;
}

export interface HttpReply {
    status: number;
    /** Empty when absent. Repeated headers are joined with commas. */
    header(name: string): string;
    text: string;
}

export type Http = (address: Address, request: HttpRequest) => Promise<HttpReply>;

export function isHtml(reply: HttpReply): boolean {
    return reply.header('content-type').toLowerCase().startsWith('text/html');
}

/** Axios errors carry the request's headers, so none may travel further than this. */
function transportFault(error: unknown): StationError {
    const code = isAxiosError(error) ? error.code : undefined;
    if (code === AxiosError.ETIMEDOUT || code === AxiosError.ERR_CANCELED) return new StationError('noAnswer');
    return new StationError(code === AxiosError.ERR_BAD_RESPONSE ? 'tooLarge' : 'unreachable');
}

/** Replies from something that stands between the phone and the station. */
function middlemanFault({ status, header }: HttpReply): StationError | null {
    if (status >= 300 && status < 400) return new StationError('redirected', header('location').split(/[?#]/)[0]);
    if (status >= 502 && status <= 504) return new StationError('gateway', String(status));
    if (status === 511) return new StationError('notAStation');
    if (status === 401 && /^basic/i.test(header('www-authenticate'))) return new StationError('basicAuth');
    return null;
}

/** Some servers quote the request in an error, and the app shows errors. */
function withoutSecrets(text: string, sent: HttpRequest['headers'] = {}): string {
    const secrets = Object.values(sent).flatMap((value) => SECRET_IN_HEADER.exec(value)?.[1] ?? []);
    return secrets.reduce((rest, secret) => rest.replaceAll(secret, '…'), text);
}

export function createHttp(network: Network, signal: AbortSignal): Http {
    const client = axios.create({
        adapter: network.adapter,
        signal,
        // A followed redirect could carry a secret to another host, and the shared cookie jar ignores ports.
        maxRedirects: 0,
        withCredentials: false,
        maxContentLength: LIMITS.replyBytes,
        responseType: 'text',
        transformRequest: [],
        transformResponse: [],
        validateStatus: null,
    });

    return async (address, { method = 'GET', path, json, body, headers, timeoutMs = ANSWER_TIMEOUT_MS }) => {
        const content = json === undefined ? body : { text: JSON.stringify(json), type: 'application/json' };
        const response = await client
            .request<string>({
                method,
                url: originOf(address) + path,
                data: content?.text,
                headers: { ...headers, 'Content-Type': content?.type ?? false },
                timeout: timeoutMs,
            })
            .catch((error: unknown) => Promise.reject(transportFault(error)));

        const replyHeaders = AxiosHeaders.from(response.headers as AxiosHeaders);
        const header = (name: string): string => String(replyHeaders.get(name) ?? '');
        const { status, data } = response;
        const reply = { status, header, text: status < 400 ? data : withoutSecrets(data, headers) };
        const fault = middlemanFault(reply);
        if (fault) throw fault;
        return reply;
    };
}

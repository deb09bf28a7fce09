import axios, { CanceledError, isAxiosError } from 'axios';
import { listenTo } from '@/station/link/webSocket';
import type { Network, Socket, SocketListener, SocketRequest } from '@/station/model/network';

/** React Native's WebSocket takes headers, which the DOM's type does not know. */
const NativeWebSocket = WebSocket as unknown as new (
    url: string,
    protocols: null,
    options: { headers: Record<string, string> },
) => WebSocket;

// axios leaves `credentials` out where Request.prototype lacks it, as React Native's does. Expo's fetch would then
// use the system's cookie jar, which ignores ports and so mixes the logins of two stations on one host.
const fetchWithoutCookieJar: typeof fetch = (input, init) =>
    fetch(input, { ...init, credentials: 'omit', redirect: 'manual' });

/** React Native's AbortSignal carries no reason, without which axios reports a timeout as a broken network. */
function recogniseAbort(error: unknown): never {
    throw isAxiosError(error) && error.request?.signal?.aborted ? new CanceledError() : error;
}

/** Android ignores `close()` on a socket that is still connecting, which would then open and stream for ever. */
function openSocket({ url, headers }: SocketRequest, listener: SocketListener): Socket {
    let isClosed = false;
    const socket = listenTo(new NativeWebSocket(url, null, { headers }), {
        ...listener,
        opened: () => (isClosed ? socket.close() : listener.opened()),
    });
    return {
        send: (text) => socket.send(text),
        close() {
            isClosed = true;
            socket.close();
        },
    };
}

export const deviceNetwork: Network = {
    adapter(config) {
        // Both systems keep replies in a cache on disk, and a station's config holds secrets.
        config.headers.set('Cache-Control', 'no-store');
        const send = axios.getAdapter('fetch', { ...config, env: { fetch: fetchWithoutCookieJar } });
        return send(config).catch(recogniseAbort);
    },
    openSocket,
};

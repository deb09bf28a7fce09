import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { attempt } from 'es-toolkit';
import { createProxy } from './proxy';
import { decodeOrder, FAILURE_HEADER, HIDDEN_HEADERS, HIDDEN_PREFIX, ORDER_HEADER } from './relayProtocol';

export interface Relay {
    request(incoming: IncomingMessage, outgoing: ServerResponse): void;
    upgrade(incoming: IncomingMessage, socket: Socket, head: Buffer): void;
}

const SUBPROTOCOL_HEADER = 'sec-websocket-protocol';
const BROWSER_HEADERS = ['cookie', 'origin', 'referer', ORDER_HEADER, SUBPROTOCOL_HEADER];

/** Lets the preview reach a station as a phone does: with its own cookies and headers, and no CORS. */
export function createRelay(): Relay {
    const options = { changeOrigin: true, ignorePath: true };
    const proxy = createProxy(options);

    proxy.on('proxyRes', ({ headers }) => {
        for (const name of HIDDEN_HEADERS) {
            if (headers[name]) headers[HIDDEN_PREFIX + name] = headers[name];
            delete headers[name];
        }
        headers['cache-control'] = 'no-store';
    });

    /** Gives null for a request from another site, or one without a readable order. */
    function takeOrder(
        { headers }: IncomingMessage,
        from: string,
    ): { target: string; headers: Record<string, string> } | null {
        // A GET from the page itself has no Origin, and only the browser can set Sec-Fetch-Site.
        const isOwn = headers.origin
            ? headers.origin === `http://${headers.host}`
            : headers['sec-fetch-site'] === 'same-origin';
        const [, order] = attempt(() => decodeOrder(String(headers[from])));
        for (const name of BROWSER_HEADERS) delete headers[name];
        return isOwn && order && URL.canParse(order.url) ? { target: order.url, headers: order.headers } : null;
    }

    return {
        request(incoming, outgoing) {
            const order = takeOrder(incoming, ORDER_HEADER);
            if (!order) return void outgoing.writeHead(403).end();
            proxy.web(incoming, outgoing, order, () => {
                // A reply, not a reset: browsers silently repeat a request whose connection was reset.
                if (outgoing.headersSent) outgoing.destroy();
                else outgoing.writeHead(502, { [FAILURE_HEADER]: 'true' }).end();
            });
        },
        upgrade(incoming, socket, head) {
            const subprotocol = incoming.headers[SUBPROTOCOL_HEADER];
            const order = takeOrder(incoming, SUBPROTOCOL_HEADER);
            if (!order) return void socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
            // The browser drops a socket whose subprotocol does not come back.
            createProxy(options)
                .on('proxyReqWs', (request) => {
                    request.prependListener('upgrade', ({ headers }) => (headers[SUBPROTOCOL_HEADER] = subprotocol));
                })
                .ws(incoming, socket, head, order, () => socket.destroy());
        },
    };
}

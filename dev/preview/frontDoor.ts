import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { noop } from 'es-toolkit';
import { LOOPBACK } from '../stations/serve';
import { createRelay, type Relay } from './relay';
import { RELAY_PATH } from './relayProtocol';

/** Any other Host is a site that has pointed its own name at this machine. */
function isForLoopback({ headers }: IncomingMessage): boolean {
    return /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(headers.host ?? '');
}

/** Serves the relay and the app's own files from one origin on loopback. */
export async function openFrontDoor(port: number, app: Relay): Promise<Server> {
    const relay = createRelay();
    const handlerOf = ({ url }: IncomingMessage): Relay => (url === RELAY_PATH ? relay : app);

    const server = createServer((incoming, outgoing) => {
        if (isForLoopback(incoming)) handlerOf(incoming).request(incoming, outgoing);
        else outgoing.writeHead(403).end();
    });
    server.on('upgrade', (incoming, socket: Socket, head) => {
        socket.on('error', noop);
        if (isForLoopback(incoming)) handlerOf(incoming).upgrade(incoming, socket, head);
        else socket.destroy();
    });

    await once(server.listen(port, LOOPBACK), 'listening');
    return server;
}

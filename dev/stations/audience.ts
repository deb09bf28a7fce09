import type { Simulator } from '@/station/simulator';
import type { Client, ClientListener } from './standIn';

/** The clients on a stand-in's socket, and the snapshot that each gets first. */
export interface Audience {
    size(): number;
    send(frame: unknown): void;
    sendText(text: string): void;
    /** To one client, in line with the events: a silenced client gets nothing. */
    sendTo(client: Client, frame: unknown): void;
    addToSnapshot(fields: () => object): void;
    snapshot(): object;
    admit(client: Client, received: (text: string) => void): ClientListener;
    /** Stops sending to the present clients, and leaves their sockets open. */
    silence(): void;
}

export function createAudience({ power }: Simulator): Audience {
    const connected = new Set<Client>();
    const subscribed = new Set<Client>();
    const snapshotParts: (() => object)[] = [];
    const sendText = (text: string): void => subscribed.forEach((client) => client.send(text));

    power.on('halt', () => connected.forEach((client) => client.drop()));

    return {
        size: () => connected.size,
        send: (frame) => subscribed.size > 0 && sendText(JSON.stringify(frame)),
        sendText,
        sendTo: (client, frame) => subscribed.has(client) && client.send(JSON.stringify(frame)),
        addToSnapshot: (fields) => snapshotParts.push(fields),
        snapshot: () => Object.assign({}, ...snapshotParts.map((fields) => fields())),
        silence: () => subscribed.clear(),
        admit(client, received) {
            connected.add(client);
            subscribed.add(client);
            return { received, closed: () => [connected, subscribed].forEach((clients) => clients.delete(client)) };
        },
    };
}

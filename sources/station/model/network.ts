import type { CreateAxiosDefaults } from 'axios';

export interface SocketRequest {
    url: string;
    headers: Record<string, string>;
}

export interface SocketListener {
    opened(): void;
    received(text: string): void;
    /** Also follows a failed upgrade. */
    closed(): void;
}

export interface Socket {
    send(text: string): void;
    close(): void;
}

/** How the app reaches stations. It keeps no cookies of its own. */
export interface Network {
    adapter: CreateAxiosDefaults['adapter'];
    openSocket(request: SocketRequest, listener: SocketListener): Socket;
}

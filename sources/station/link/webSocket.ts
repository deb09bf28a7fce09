import { noop } from 'es-toolkit';
import type { Socket, SocketListener } from '@/station/model/network';

export function listenTo(socket: WebSocket, listener: SocketListener): Socket {
    socket.onopen = () => listener.opened();
    socket.onmessage = ({ data }) => typeof data === 'string' && listener.received(data);
    // An error says nothing more, and is always followed by a close.
    socket.onerror = noop;
    socket.onclose = () => listener.closed();
    return socket;
}

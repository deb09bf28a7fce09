/** How the preview's network service and the relay talk. Browsers hide or forbid the real headers. */
export const RELAY_PATH = '/relay';
/** On a request, its encoded `RelayOrder`. */
export const ORDER_HEADER = 'x-relay-order';
/** On a reply, put before each header that the browser would hide or act on. */
export const HIDDEN_PREFIX = 'x-relayed-';
export const HIDDEN_HEADERS = ['set-cookie', 'location', 'www-authenticate'];
/** On a reply that the relay made up because it could not reach the station. */
export const FAILURE_HEADER = 'x-relay-failed';

export interface RelayOrder {
    url: string;
    headers: Record<string, string>;
}

/** The result is a valid subprotocol name, which is the one header that a browser's WebSocket can set. */
export function encodeOrder(order: RelayOrder): string {
    return new URLSearchParams({ '': JSON.stringify(order) }).toString().slice(1);
}

export function decodeOrder(text: string): RelayOrder {
    return JSON.parse(new URLSearchParams(`=${text}`).get('') ?? '') as RelayOrder;
}

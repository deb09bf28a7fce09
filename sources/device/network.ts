import axios from 'axios';
import { listenTo } from '@/station/link/webSocket';
import type { Network } from '@/station/model/network';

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

export const deviceNetwork: Network = {
    adapter: (config) => axios.getAdapter('fetch', { ...config, env: { fetch: fetchWithoutCookieJar } })(config),
    openSocket: ({ url, headers }, listener) => listenTo(new NativeWebSocket(url, null, { headers }), listener),
};

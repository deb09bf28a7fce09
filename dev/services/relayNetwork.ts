import axios, { AxiosError, AxiosHeaders, type AxiosAdapter } from 'axios';
import { listenTo } from '@/station/link/webSocket';
import type { Network } from '@/station/model/network';
import {
    encodeOrder,
    FAILURE_HEADER,
    HIDDEN_HEADERS,
    HIDDEN_PREFIX,
    ORDER_HEADER,
    RELAY_PATH,
} from '../preview/relayProtocol';

const adapter: AxiosAdapter = async (config) => {
    const cookie = config.headers.get('Cookie');
    const order = encodeOrder({ url: config.url ?? '', headers: cookie ? { cookie: String(cookie) } : {} });
    const headers = AxiosHeaders.concat(config.headers, { [ORDER_HEADER]: order });
    // Without no-store the browser makes requests for one URL wait for each other.
    const relayed = { ...config, url: RELAY_PATH, headers, fetchOptions: { cache: 'no-store' } };

    const response = await axios.getAdapter('fetch')(relayed);
    if (response.headers[FAILURE_HEADER]) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    for (const name of HIDDEN_HEADERS) response.headers[name] = response.headers[HIDDEN_PREFIX + name];
    return response;
};

export const relayNetwork: Network = {
    adapter,
    openSocket: (request, listener) =>
        listenTo(new WebSocket(`ws://${location.host}${RELAY_PATH}`, encodeOrder(request)), listener),
};

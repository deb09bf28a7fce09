import { AxiosError, CanceledError } from 'axios';

/**
 * A network with stand-in stations on it and no real sockets, so that a fake clock drives everything.
 * `requests` and `sockets` record what the app did.
 */
export function createMemoryNetwork() {
    const hosts = new Map();
    const requests = [];
    const sockets = [];
    /** Replace it to delay, lose or repeat what travels. The legs are request, reply, upgrade, up, down and close. */
    const conditions = { carry: (_leg, deliver, _socket?) => void Promise.resolve().then(deliver) };

    function reach(url, method, headers, body = '') {
        const { host, pathname, search } = new URL(url);
        const lowerCase = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
        const request = { url, host, method, path: pathname + search, headers: Object.fromEntries(lowerCase), body };
        return { request, station: () => (hosts.get(host)?.simulator.power.isOn() ? hosts.get(host) : null) };
    }

    function adapter(config) {
        const { request, station } = reach(
            config.url,
            config.method.toUpperCase(),
            config.headers.toJSON(),
            config.data,
        );
        requests.push(request);
        let timer, abort;
        return new Promise((resolve, reject) => {
            abort = () => reject(new CanceledError());
            config.signal.addEventListener('abort', abort);
            timer = setTimeout(() => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)), config.timeout);
            conditions.carry('request', async () => {
                const reply = await station()?.answer(request);
                conditions.carry('reply', () => {
                    if (reply) resolve({ status: reply.status, headers: reply.headers, data: reply.body, config });
                    else reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
                });
            });
        }).finally(() => {
            clearTimeout(timer);
            config.signal.removeEventListener('abort', abort);
        });
    }

    function openSocket({ url, headers }, listener) {
        const { request, station } = reach(url, 'GET', headers);
        const socket = { ...request, isOpen: true, sent: [] };
        const toApp = (leg, deliver) => conditions.carry(leg, () => socket.isOpen && deliver(), socket);
        let far = null;

        function drop() {
            far?.closed();
            far = null;
            toApp('close', () => {
                socket.isOpen = false;
                listener.closed();
            });
        }

        sockets.push(Object.assign(socket, { drop }));
        toApp('upgrade', () => {
            const admit = station()?.upgrade(request);
            if (typeof admit !== 'function') return drop();
            listener.opened();
            far = admit({ send: (text) => toApp('down', () => listener.received(text)), drop });
        });

        return {
            send(text) {
                socket.sent.push(text);
                conditions.carry('up', () => far?.received(text), socket);
            },
            close() {
                socket.isOpen = false;
                far?.closed();
                far = null;
            },
        };
    }

    return { adapter, openSocket, hosts, requests, sockets, conditions };
}

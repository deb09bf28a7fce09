import { noop } from 'es-toolkit';
import { createProxyServer, type ProxyServer, type ServerOptions } from 'http-proxy-3';

/** Without a listener the library throws when a closed tab resets its socket, which ends the process. */
export function createProxy(options: ServerOptions): ProxyServer {
    return createProxyServer(options).on('error', noop);
}

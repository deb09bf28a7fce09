import { attempt } from 'es-toolkit';
import ipaddr from 'ipaddr.js';

/** What a Host field says. Port and TLS are set only where the text itself settles them. */
export interface TypedHost {
    host: string;
    port?: number;
    tls?: boolean;
}

export type HostProblem = 'empty' | 'scheme' | 'hasLogin' | 'port' | 'malformed';

const MAX_TYPED_LENGTH = 2048;
const TLS_BY_SCHEME: ReadonlyMap<string, boolean> = new Map([
    ['http', false],
    ['ws', false],
    ['https', true],
    ['wss', true],
]);

export function parsePort(typed: string): number | null {
    const port = /^\d{1,5}$/.test(typed.trim()) ? Number(typed) : 0;
    return port >= 1 && port <= 65_535 ? port : null;
}

function canonicalHost(typed: string): string | null {
    // URL would read 192.168.1 as 192.168.0.1, and 010 as octal, so a slip would reach another machine.
    if (/^[\d.]+$/.test(typed)) return ipaddr.IPv4.isValidFourPartDecimal(typed) ? typed : null;
    const [, url] = attempt(() => new URL(`http://${typed}`));
    const host = url?.hostname.toLowerCase().replace(/^\[|\]$/g, '') ?? '';
    return ipaddr.IPv6.isValid(host) || /^([\w-]+\.)*[\w-]+\.?$/.test(host) ? host : null;
}

/** Reads a name, an IP address, `host:port` or a whole URL. */
export function parseHost(typed: string): TypedHost | HostProblem {
    if (typed.length > MAX_TYPED_LENGTH) return 'malformed';
    const text = typed
        .normalize('NFKC')
        .replace(/[\u200b-\u200f]/g, '')
        .replace(/\s*([.:/])\s*/g, '$1')
        .trim();
    if (!text) return 'empty';

    const [, scheme, authority = ''] = /^(?:([a-z][\w+-]*):\/\/)?([^/?#]*)/i.exec(text) ?? [];
    const tls = scheme === undefined ? undefined : TLS_BY_SCHEME.get(scheme.toLowerCase());
    if (scheme !== undefined && tls === undefined) return 'scheme';
    if (authority.includes('@')) return 'hasLogin';

    const bracketed = ipaddr.IPv6.isValid(authority) ? `[${authority}]` : authority;
    const [, name = '', typedPort] = /^(\[.*\]|[^:]*)(?::([^:]*))?$/.exec(bracketed) ?? [];
    const host = canonicalHost(name);
    if (!host) return 'malformed';

    if (!typedPort) return tls === undefined ? { host } : { host, tls, port: tls ? 443 : 80 };
    const port = parsePort(typedPort);
    return port === null ? 'port' : { host, port, tls };
}

/** Whether reaching this host can depend on the local-network permission. */
export function isLocalHost(host: string): boolean {
    if (ipaddr.isValid(host)) return ['private', 'linkLocal', 'uniqueLocal'].includes(ipaddr.process(host).range());
    return host !== 'localhost' && /^[^.]+$|\.(local|lan|home|internal|home\.arpa|fritz\.box)\.?$/.test(host);
}

import { z } from 'zod';

export const addressSchema = z.object({
    /** A name or an IP address, in lower case. IPv6 has no brackets. */
    host: z.string().min(1),
    port: z.int().min(1).max(65_535),
    tls: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;

export const credentialsSchema = z.discriminatedUnion('method', [
    z.object({ method: z.literal('none') }),
    z.object({ method: z.literal('token'), token: z.string() }),
    z.object({ method: z.literal('login'), username: z.string(), password: z.string() }),
]);
export type Credentials = z.infer<typeof credentialsSchema>;
export type SignInMethod = Credentials['method'];

/** Everything needed to reach a station and be let in. */
export interface Access {
    address: Address;
    credentials: Credentials;
}

export function hostAndPort({ host, port }: Address): string {
    return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

export function originOf(address: Address, scheme: 'http' | 'ws' = 'http'): string {
    return `${scheme}${address.tls ? 's' : ''}://${hostAndPort(address)}`;
}

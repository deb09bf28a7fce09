import { z } from 'zod';
import type { StationDetails } from '@/runtime/stationBook';
import type { Credentials, SignInMethod } from '@/station/model/access';
import { parseHost, parsePort } from '@/station/setup/parseHost';
import { words } from '@/text';

const { form } = words.stations;
const USUAL_PORT = 8080;

const hostField = z.string().transform((typed, context) => {
    const parsed = parseHost(typed);
    if (typeof parsed !== 'string') return parsed;
    context.addIssue({ code: 'custom', message: form.hostProblems[parsed] });
    return z.NEVER;
});

export const stationSchema = z
    .object({
        name: z.string().trim(),
        host: hostField,
        port: z.string(),
        tls: z.boolean(),
        token: z
            .string()
            .overwrite((token) => token.trim().replace(/^(authorization:\s*)?bearer\s+/i, ''))
            .regex(/^[!-~]*$/, form.badToken),
        username: z.string().trim(),
        password: z.string(),
    })
    .transform(({ name, host, port: typedPort, tls, ...secrets }, context) => {
        const port = host.port ?? parsePort(typedPort);
        if (port !== null)
            return { name: name || host.host, address: { host: host.host, port, tls: host.tls ?? tls }, secrets };
        context.addIssue({ code: 'custom', path: ['port'], message: form.badPort });
        return z.NEVER;
    });

export type StationFields = z.input<typeof stationSchema>;
export type StationEntry = z.output<typeof stationSchema>;

export function fieldsOf(saved: StationDetails | undefined): StationFields {
    const { address, credentials } = saved?.access ?? {};
    const { method, ...secrets } = credentials ?? { method: 'none' };
    return {
        name: saved?.name ?? '',
        host: address?.host ?? '',
        port: String(address?.port ?? USUAL_PORT),
        tls: address?.tls ?? false,
        token: '',
        username: '',
        password: '',
        ...secrets,
    };
}

/** Gives null while something that the method needs has not been typed. */
export function credentialsFor(
    method: SignInMethod,
    { secrets: { token, username, password } }: StationEntry,
): Credentials | null {
    if (method === 'token') return token ? { method, token } : null;
    if (method === 'login') return username && password ? { method, username, password } : null;
    return { method };
}

import { z } from 'zod';
import { guardConfig } from '@/station/config/control';
import type { ConfigControl } from '@/station/model/config';
import type { TokenWire } from '../frames';

const status = z.object({ schemaVersion: z.string() });
const profileNames = z
    .object({ profiles: z.array(z.object({ name: z.string() })) })
    .transform(({ profiles }) => profiles.map(({ name }) => name));

const profilePath = (name: string): string => `/config/profiles/${encodeURIComponent(name)}`;

export function createConfig({ api }: TokenWire): ConfigControl {
    return guardConfig({
        syntax: 'json',
        schemaVersion: async () => (await api.json(status, { path: '/status' })).schemaVersion,
        fetch: () => api.text({ path: '/config' }),
        store: (text) => api.text({ method: 'PUT', path: '/config', body: { text, type: 'application/json' } }),
        listProfiles: () => api.json(profileNames, { path: '/config/profiles' }),
        fetchProfile: (name) => api.text({ path: profilePath(name) }),
        copyProfile: (name) => api.text({ method: 'POST', path: `${profilePath(name)}/activate` }),
    });
}

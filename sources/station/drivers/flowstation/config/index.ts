import { z } from 'zod';
import { guardConfig } from '@/station/config/control';
import { FLOWSTATION_SCHEMA_VERSION, VERSION_KEY } from '@/station/config/rules/catalogue';
import type { ConfigControl } from '@/station/model/config';
import type { FlowWire } from '../frames';
import { hasRelease } from '../identity';
import { judgeProfile, misplacedMasks } from './maskGuard';

// The station does not decode a name in a URL, and takes any path with `/ws` in it for its WebSocket.
const REACHABLE_NAME = /^(?!ws)[\w.+-]+$/;

// `active` marks the config file itself, not the profile that was last activated.
const profileNames = z
    .array(z.object({ name: z.string(), active: z.boolean() }))
    .transform((files) => files.flatMap(({ name, active }) => (!active && REACHABLE_NAME.test(name) ? [name] : [])));

export function createConfig({ api, frames, identity }: FlowWire): ConfigControl {
    const post = (path: string, text: string): Promise<string> =>
        api.text({ method: 'POST', path, body: { text, type: 'text/plain; charset=utf-8' } });

    // A file that the station could not start on says nothing about the version that it wants.
    let isOnFallback = false;
    frames.on('snapshot', (snapshot) => (isOnFallback = snapshot.fallback_config_active));

    return guardConfig({
        syntax: 'toml',
        schemaVersion(values) {
            const stated = values?.[VERSION_KEY];
            return typeof stated === 'string' && !isOnFallback ? stated : FLOWSTATION_SCHEMA_VERSION;
        },
        savesUnchecked: () => !hasRelease(identity(), '0.3.9'),
        fetch: () => api.text({ path: '/api/config' }),
        store: (text) => post('/api/config', text),
        listProfiles: () => api.json(profileNames, { path: '/api/configs' }),
        fetchProfile: (name) => api.text({ path: `/api/configs/${name}` }),
        copyProfile: (name) => post('/api/configs/activate', name),
        misplacedMasks,
        judgeProfile,
    });
}

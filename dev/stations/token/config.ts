import { maskByPath } from '@/station/simulator/config/maskedConfig';
import { json, type StandInReply } from '../standIn';
import { DONE, type TokenServer } from './tokenServer';

export { SCHEMA_VERSION } from '@/station/simulator/config/factoryConfig';

const asWritten = (body: string): StandInReply => ({ ...json(null), body });

export function serveConfig({ route, simulator }: TokenServer): void {
    const config = maskByPath(simulator.config);

    route('GET /config', () => asWritten(config.read()));
    route('PUT /config', ({ body }) => {
        config.save(body);
        return DONE;
    });
    route('GET /config/profiles', () => json({ profiles: config.listProfiles().map((name) => ({ name })) }));
    route('GET /config/profiles/:name', ({ params }) => asWritten(config.readProfile(params.name ?? '')));
    route('POST /config/profiles/:name/activate', ({ params }) => {
        config.activateProfile(params.name ?? '');
        return DONE;
    });
}

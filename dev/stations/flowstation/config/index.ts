import { z } from 'zod';
import { unmask } from '@/station/drivers/flowstation/config/masking';
import { MAX_CONFIG_BYTES } from '@/station/model/config';
import type { SimulatedConfigOptions } from '@/station/simulator/config';
import { plain, type StandInReply } from '../../standIn';
import type { FlowServer } from '../flowServer';
import type { Login } from '../gate';
import { configFileFor } from './configFile';
import { maskedFile, serveProfiles } from './profiles';

const loginSchema = z.object({ username: z.string(), password: z.string() });

export function flowConfigOptions(login: Login | null): SimulatedConfigOptions {
    return { factoryConfig: { syntax: 'toml', text: configFileFor(login) } };
}

export function serveConfig(server: FlowServer): void {
    const { route, gate, simulator } = server;
    const { config, power } = simulator;

    function replaceFile(subject: string, text: string, previous: string): StandInReply | null {
        const verdict = config.verdictOn(text);
        if (verdict) return verdict.panics ? null : plain(`${subject} ${verdict.stage}: ${verdict.reason}`, 400);
        Object.assign(config, { text, previous });
        return plain('OK');
    }

    power.on('boot', () => {
        gate.login = loginSchema.safeParse(config.running().dashboard).data ?? null;
    });

    route('GET /api/config', () => maskedFile(config.text));
    route('GET /api/config/backup', () => maskedFile(config.previous));
    route('POST /api/config', ({ body }) => {
        const received = Buffer.from(body).subarray(0, MAX_CONFIG_BYTES).toString();
        return replaceFile('config', unmask(received, config.text), config.text);
    });
    route('POST /api/config/restore', () =>
        config.previous === null
            ? plain('cannot read backup: No such file or directory (os error 2)', 500)
            : replaceFile('backup', config.previous, config.previous),
    );
    serveProfiles(server);
}

import { maskOf, replaceSecrets, unmask } from '@/station/drivers/flowstation/config/masking';
import { json, plain, type StandInReply, type StandInRequest } from '../../standIn';
import type { FlowServer } from '../flowServer';

const LIVE_NAME = 'config.toml';

export function maskedFile(text: string | null | undefined): StandInReply {
    if (typeof text !== 'string') return plain('No such file or directory (os error 2)', 500);
    return {
        status: 200,
        headers: { 'content-type': 'text/plain; charset=utf-8' },
        body: replaceSecrets(text, maskOf),
    };
}

function nameFault(name: string): string | null {
    if (/[/\\]|\.\./.test(name)) return 'invalid profile name';
    return name.endsWith('.toml') ? null : 'profile must be a .toml file';
}

const nameIn = ({ path }: StandInRequest): string => path.slice('/api/configs/'.length);

export function serveProfiles({ route, simulator: { config } }: FlowServer): void {
    const fileNamed = (name: string): string | undefined =>
        name === LIVE_NAME ? config.text : config.profiles.get(name);

    function ifValid(subject: string, text: string, store: () => void): StandInReply | null {
        const verdict = config.verdictOn(text);
        if (verdict) return verdict.panics ? null : plain(`${subject} ${verdict.stage}: ${verdict.reason}`, 500);
        store();
        return plain('OK');
    }

    route('GET /api/configs', () =>
        json([LIVE_NAME, ...config.profiles.keys()].sort().map((name) => ({ active: name === LIVE_NAME, name }))),
    );
    route('GET /api/configs/', (request) => {
        const fault = nameFault(nameIn(request));
        return fault ? plain(fault, 400) : maskedFile(fileNamed(nameIn(request)));
    });
    route('POST /api/configs/', (request) => {
        const name = nameIn(request);
        const fault = nameFault(name);
        if (fault) return plain(fault, 500);
        if (name === LIVE_NAME) {
            return plain('cannot overwrite active config via profile editor — use the Config editor tab', 500);
        }
        // A new profile has no secrets to put back, so its masks are stored.
        const text = unmask(request.body, fileNamed(name) ?? '');
        return ifValid('config', text, () => config.profiles.set(name, text));
    });
    route('POST /api/configs/activate', ({ body }) => {
        const name = body.trim();
        const text = fileNamed(name);
        if (text === undefined) return plain(nameFault(name) ?? `profile '${name}' not found`, 500);
        return ifValid(`profile '${name}'`, text, () => config.save(text));
    });
}

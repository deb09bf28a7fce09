import { planChange } from '@/station/config/change/plan';
import { patchConfig, valuesOrNull } from '@/station/config/document';
import { STAND_IN_LOGIN } from '../../dev/logins';
import { configFileFor } from '../../dev/stations/flowstation/config/configFile';

export const STAND_IN_TOML = configFileFor(STAND_IN_LOGIN);

export const toml = (text) => ({ syntax: 'toml', text });

export const onStation = (text = STAND_IN_TOML) => ({
    ...toml(text),
    values: valuesOrNull(toml(text)),
    schemaVersion: '0.6',
});

/** `{ 'net_info.mcc': 262 }` as edits. */
export const editsOf = (values) => Object.entries(values).map(([name, value]) => ({ path: name.split('.'), value }));

export function pickedFile(name, content) {
    const bytes = new Uint8Array(Buffer.from(content));
    return { name, size: bytes.length, read: async () => bytes };
}

/** What the Config screens do, without the screens. */
export function operate({ driver: { config }, configs }) {
    const plan = async (proposal, choices?) => planChange(config, proposal, await config.read(), choices);
    const send = async (proposal, secrets = {}) => configs.send(await plan(proposal), secrets);

    async function edit(values) {
        const base = await config.read();
        return { reason: 'apply', base, text: patchConfig(base, editsOf(values)) };
    }

    async function stationProfile(name) {
        const profile = await config.readProfile(name, await config.read());
        return { reason: 'profile', text: profile.text, profile };
    }

    return { plan, send, edit, stationProfile, apply: async (values, secrets?) => send(await edit(values), secrets) };
}

import { patchConfig, valuesOrNull } from '@/station/config/document';
import { maskedSecretsOf, withSecretKeysMasked } from '@/station/config/document/secrets';
import { nameOf, valueAt } from '@/station/config/document/values';
import { StationError } from '@/station/model/stationError';
import type { SimulatedConfig } from '.';

/** The config as the token API offers it: secrets go out masked, and a mask stands for the secret at its own path. */
interface MaskedConfig {
    read(): string;
    save(text: string): void;
    listProfiles(): string[];
    readProfile(name: string): string;
    activateProfile(name: string): void;
}

export function maskByPath(config: SimulatedConfig): MaskedConfig {
    const { syntax, profiles } = config;

    function profileNamed(name: string): string {
        const text = profiles.get(name);
        if (text === undefined) throw new StationError('refused', `There is no profile named ${name}`);
        return text;
    }

    return {
        read: () => withSecretKeysMasked(config.text),
        save(text) {
            const secrets = maskedSecretsOf(valuesOrNull({ syntax, text })).map((path) => {
                const value = valueAt(config.values(), path);
                if (!value) throw new StationError('refused', `No secret is stored for ${nameOf(path)}`);
                return { path, value };
            });
            config.save(patchConfig({ syntax, text }, secrets));
        },
        listProfiles: () => [...profiles.keys()].sort(),
        readProfile: (name) => withSecretKeysMasked(profileNamed(name)),
        activateProfile: (name) => config.save(profileNamed(name)),
    };
}

import { objectionTo } from '@/station/config/rules/valueRules';
import { editsOf, settingsIn, specsOf } from '@/station/integrations/tables';
import type { ConfigTable } from '@/station/model/config';
import type { IntegrationKind, SaveOutcome } from '@/station/model/integrations';
import { StationError } from '@/station/model/stationError';
import type { SimulatedConfig } from '../config';
import type { World } from '../world';

/** What can go wrong around the station. Assign to it. */
export interface Surroundings {
    hasInternet: boolean;
    canWriteConfig: boolean;
}

export interface SimulatedSettings {
    /** What the station read at its start, with every change since. Secrets are included. */
    inEffect(kind: IntegrationKind): ConfigTable;
    /** Puts changes into effect until the next halt, unchecked. */
    override(kind: IntegrationKind, changes: ConfigTable): void;
    /** Checks changes, puts them into effect and stores them in the config. */
    save(kind: IntegrationKind, changes: ConfigTable): SaveOutcome;
}

function requireUsable(kind: IntegrationKind, changes: ConfigTable): void {
    for (const [key, value = null] of Object.entries(changes)) {
        const spec = specsOf(kind).find((candidate) => candidate.key === key);
        if (!spec || objectionTo(value, spec)) throw new StationError('refused', `Invalid value for ${key}`);
    }
}

export function simulateSettings(
    { power }: World,
    config: SimulatedConfig,
    surroundings: Surroundings,
): SimulatedSettings {
    const overrides = new Map<IntegrationKind, ConfigTable>();
    power.on('halt', () => overrides.clear());

    function override(kind: IntegrationKind, changes: ConfigTable): void {
        overrides.set(kind, { ...overrides.get(kind), ...changes });
    }

    return {
        override,
        inEffect: (kind) => ({ ...settingsIn(config.running(), kind), ...overrides.get(kind) }),
        save(kind, changes) {
            requireUsable(kind, changes);
            if (surroundings.canWriteConfig) config.patch(editsOf(kind, changes));
            override(kind, changes);
            return surroundings.canWriteConfig ? 'saved' : 'notStored';
        },
    };
}

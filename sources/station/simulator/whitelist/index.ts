import { difference } from 'es-toolkit';
import type { Issi } from '@/station/model/identity';
import type { WhitelistSetting } from '@/station/model/whitelist';
import { listEdit, modeEdit, restricts, securityIn, type Security } from '@/station/whitelist/securityKeys';
import type { Cell } from '../cell';
import type { SimulatedConfig } from '../config';

export interface SimulatedWhitelist {
    /** What is in force. */
    current(): WhitelistSetting;
    /** Saves the setting and puts it in force. */
    set(setting: WhitelistSetting): void;
    /** Replaces the running list until the next restart, and leaves the mode and the config alone. */
    override(entries: readonly Issi[]): void;
    kickUnlisted(): void;
}

export function simulateWhitelist({ log, power, radios }: Cell, config: SimulatedConfig): SimulatedWhitelist {
    let changed: Security | null = null;
    const running = (): Security => changed ?? securityIn(config.running());
    const current = (): WhitelistSetting => ({ entries: running().entries, enforced: restricts(running()) });
    const kickUnlisted = (): void => difference([...radios.registered.keys()], running().entries).forEach(radios.kick);

    function run(security: Security): void {
        changed = security;
        log('info', 'Dashboard', `ISSI whitelist updated (${security.entries.length} entries)`);
    }

    radios.admitOnly((issi) => !restricts(running()) || running().entries.includes(issi));
    power.on('halt', () => (changed = null));

    return {
        current,
        kickUnlisted,
        override: (entries) => run({ ...running(), entries }),
        set({ entries, enforced }) {
            config.patch([listEdit(entries), modeEdit(enforced)]);
            run(securityIn(config.values()));
            if (enforced) kickUnlisted();
        },
    };
}

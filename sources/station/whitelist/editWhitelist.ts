import { isEqual } from 'es-toolkit';
import type { Connection } from '@/station/connection';
import { isKeptOnPhone, type Whitelist, type WhitelistWrite } from '@/station/model/whitelist';
import { MAX_ENTRIES } from './parseIssiList';
import { NO_EFFECTS, planEdit, type WhitelistEdit, type WiderEffects } from './planEdit';

type EditOutcome = WhitelistWrite | 'unchanged' | 'declined' | 'tooMany';

/** Makes the edit on the list as the station has it now, and only with the effects that the operator agreed to. */
export async function editWhitelist(
    connection: Connection,
    edit: WhitelistEdit,
    confirm: (effects: WiderEffects) => Promise<boolean>,
): Promise<EditOutcome> {
    const { driver, live, configs } = connection;
    const planFor = (whitelist: Whitelist): ReturnType<typeof planEdit> =>
        planEdit(whitelist, edit, [...(live.radios.getState()?.keys() ?? [])]);

    const present = await driver.whitelist.read();
    const agreed = planFor(present);
    if (!agreed) return 'unchanged';
    if (edit.add && agreed.setting.entries.length > MAX_ENTRIES) return 'tooMany';
    if (!isEqual(agreed.effects, NO_EFFECTS) && !(await confirm(agreed.effects))) return 'declined';

    const staysOnPhone = isKeptOnPhone(present) && !agreed.setting.enforced;
    if (!staysOnPhone) await configs.keepCopy('whitelist');

    const written = await driver.whitelist.change((latest) => {
        const plan = planFor(latest);
        return plan && isEqual(plan.effects, agreed.effects) ? plan.setting : null;
    });
    return written ?? editWhitelist(connection, edit, confirm);
}

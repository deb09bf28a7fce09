import { compact } from 'es-toolkit';
import type { Confirmation } from '@/dialogs';
import { radioNameOf, type StationCore } from '@/station/core';
import type { Issi } from '@/station/model/identity';
import type { WhitelistEdit, WiderEffects } from '@/station/whitelist/planEdit';
import { words } from '@/text';

const MAX_NAMED = 12;
const { effects: labels, questions } = words.whitelist;

function nameRadios(core: StationCore, issis: Issi[]): string {
    const named = issis.slice(0, MAX_NAMED).map((issi) => {
        const name = radioNameOf(core, issi);
        return name ? `${issi} (${name})` : issi;
    });
    return issis.length > MAX_NAMED ? labels.andMore(named.join(', '), issis.length - MAX_NAMED) : named.join(', ');
}

function kindOf({ add, enforced }: WhitelistEdit): keyof typeof questions {
    if (enforced !== undefined) return enforced ? 'enforce' : 'open';
    return add ? 'add' : 'remove';
}

export function questionFor(core: StationCore, edit: WhitelistEdit, effects: WiderEffects): Confirmation {
    const about = (fate: 'kicked' | 'barredAtRestart'): string | false =>
        effects[fate].length > 0 && labels[fate](effects[fate].length, nameRadios(core, effects[fate]));
    const sentences = [
        effects.cell && labels[effects.cell],
        about('kicked'),
        effects.needsRestart && labels.needsRestart,
        about('barredAtRestart'),
    ];
    return { ...questions[kindOf(edit)], message: compact(sentences).join(' '), destructive: true };
}

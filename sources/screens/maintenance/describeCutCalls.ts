import { radioNameOf, talkgroupNameOf, type StationCore } from '@/station/core';
import type { Call } from '@/station/model/call';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';

const labels = words.maintenance.cutCalls;

function nameCall(core: StationCore, { talkgroup, caller, peer }: Call): string {
    const nameRadio = (issi: Issi | null): string =>
        issi === null ? words.common.unknown : (radioNameOf(core, issi) ?? String(issi));
    if (talkgroup === null) return labels.between(nameRadio(caller), nameRadio(peer));

    const name = talkgroupNameOf(core, talkgroup);
    return words.common.talkgroupNumber(talkgroup) + (name ? ` (${name})` : '');
}

/** A sentence that names the calls which end if the station stops now. */
export function describeCutCalls(core: StationCore): string {
    const names = [...core.live.calls.getState().values()].map((call) => nameCall(core, call));
    return names.length === 0 ? labels.none : labels.some(names.length, names.join(', '));
}

import { radioNameOf, type StationCore } from '@/station/core';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { joinParts } from '@/text/format';

export function describeRadio(core: StationCore, issi: Issi | null): string {
    return issi === null ? words.common.unknown : joinParts(radioNameOf(core, issi), issi);
}

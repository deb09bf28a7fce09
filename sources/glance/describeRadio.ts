import { radioNameOf, type StationCore } from '@/station/core';
import type { Issi } from '@/station/model/identity';
import { formatRadio } from '@/text/format';

export function describeRadio(core: StationCore, issi: Issi | null): string {
    return formatRadio(issi, issi === null ? null : radioNameOf(core, issi));
}

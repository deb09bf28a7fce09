import type { Incident } from '@/station/emergencies/incident';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { formatRadio } from '@/text/format';

const labels = words.emergencies;

export function radioLabel(issi: Issi | null, name: string | null): string {
    return issi === null ? labels.unnamedRadio : formatRadio(issi, name);
}

export function headlineOf({ issi, call }: Incident, name: string | null): string {
    return labels.headline[call ? 'call' : 'alarm'](radioLabel(issi, name));
}

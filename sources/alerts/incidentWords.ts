import { compact } from 'es-toolkit';
import type { Incident } from '@/station/emergencies/incident';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';

const labels = words.emergencies;

/** The ISSI always shows, because a name can be out of date. */
export function radioLabel(issi: Issi | null, name: string | null): string {
    return issi === null ? labels.unnamedRadio : compact([issi, name]).join(' ');
}

export function headlineOf({ issi, call }: Incident, name: string | null): string {
    return labels.headline[call ? 'call' : 'alarm'](radioLabel(issi, name));
}

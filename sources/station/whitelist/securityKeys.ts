import { z } from 'zod';
import { valueAt } from '@/station/config/document/values';
import { ascendingSet, usableEntries } from '@/station/link/decoding';
import type { ConfigEdit, ConfigTable } from '@/station/model/config';
import { identitySchema, type Issi } from '@/station/model/identity';

export const WHITELIST_MODES = ['auto', 'open', 'enforce'] as const;
export type WhitelistMode = (typeof WHITELIST_MODES)[number];

/** The whitelist as a config holds it. */
export interface Security {
    mode: WhitelistMode;
    entries: readonly Issi[];
}

const LIST = ['security', 'issi_whitelist'];
const MODE = ['security', 'whitelist_mode'];

const usableIssis = usableEntries(identitySchema).transform(ascendingSet);

/** A list is written back whole, so one that is only partly understood must not be read at all. */
export const entriesSchema = z.array(z.number()).transform((numbers) => usableIssis.parse(numbers));

function modeNamed(name: string): WhitelistMode {
    if (['open', 'off', 'disabled'].includes(name)) return 'open';
    return ['enforce', 'strict'].includes(name) ? 'enforce' : 'auto';
}

export function securityIn(values: ConfigTable | null): Security {
    return {
        mode: modeNamed(String(valueAt(values, MODE)).trim().toLowerCase()),
        entries: usableIssis.safeParse(valueAt(values, LIST)).data ?? [],
    };
}

export function restricts({ mode, entries }: Security): boolean {
    return mode === 'enforce' || (mode === 'auto' && entries.length > 0);
}

export const listEdit = (entries: readonly Issi[]): ConfigEdit => ({ path: LIST, value: entries });
export const modeEdit = (enforced: boolean): ConfigEdit => ({ path: MODE, value: enforced ? 'enforce' : 'open' });

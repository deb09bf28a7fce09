import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';
import { identitySchema as issi } from '@/station/model/identity';

const groups = usableEntries(issi);
const catalog = usableEntries(z.object({ gssi: issi, mnemonic: orNull(z.string()), is_attached: z.boolean() }));
/** Only the Bost fork sends dBm. */
const signal = { rssi_dbfs: orNull(z.number()), rssi_dbm: orNull(z.number()) };

/** Only the Bost fork has several cells, and hands radios over to other stations. */
const cell = z.int().catch(0);

export const secondsAgo = z.number().min(0).max(1e9).catch(0);

export const snapshotRadio = z.object({
    issi,
    groups: groups.catch([]),
    group_catalog: catalog.catch([]),
    selected_group: orNull(issi),
    registered_at: orNull(z.number().positive().max(1e11)),
    last_seen_secs_ago: secondsAgo,
    energy_saving_mode: z.number().catch(0),
    cell,
    ...signal,
});

export const radioFrames = {
    ms_registered: z.object({ issi }),
    ms_deregistered: z.object({ issi }),
    ms_cell: z.object({ issi, cell }),
    ms_moved_away: z.object({ issi, cell }),
    ms_rssi: z.object({ issi, ...signal }),
    ms_groups: z.object({ issi, groups }),
    ms_groups_detach: z.object({ issi, groups }),
    ms_groups_all: z.object({ issi, groups }),
    ms_group_catalog: z.object({ issi, groups: catalog }),
    ms_energy_saving: z.object({ issi, mode: z.number() }),
    dgna_status: z.object({ issi, gssi: z.int(), attach: z.boolean(), accepted: z.boolean(), detail: z.string() }),
};

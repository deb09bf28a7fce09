import { difference, noop } from 'es-toolkit';
import { z } from 'zod';
import { patchConfig } from '@/station/config/document';
import { ascendingSet } from '@/station/link/decoding';
import type { ConfigControl, StationConfig } from '@/station/model/config';
import { identitySchema, type Issi } from '@/station/model/identity';
import type { Whitelist, WhitelistControl, WhitelistSetting, WhitelistWrite } from '@/station/model/whitelist';
import { guardWhitelist } from '@/station/whitelist/control';
import { entriesSchema, listEdit, modeEdit, restricts, securityIn } from '@/station/whitelist/securityKeys';
import type { FlowWire } from '../frames';
import { hasRelease } from '../identity';
import { postList } from './postList';
import { trackRunningMode } from './runningMode';

interface Reading {
    whitelist: Whitelist;
    file: StationConfig;
}

const PARKED = 'parkedWhitelist';
const PARKED_FORMAT = { version: 1, schema: z.array(identitySchema) };

// Its `enabled` means only that the list is not empty.
const runningList = z.object({ issi_whitelist: entriesSchema }).transform((reply) => reply.issi_whitelist);

/** Any list posted to the station kicks whoever is not on it, whatever the mode. So only a list in force is posted. */
export function createWhitelist(wire: FlowWire, config: ConfigControl): WhitelistControl {
    const { api, records } = wire;
    const runningModeFor = trackRunningMode(wire);
    const readParked = async (): Promise<Issi[]> => (await records.read(PARKED, PARKED_FORMAT)) ?? [];
    const park = (entries: Issi[]): Promise<void> => records.write(PARKED, PARKED_FORMAT, ascendingSet(entries));

    async function read(): Promise<Reading> {
        const file = await config.read();
        const stored = securityIn(file.values);
        if (!hasRelease(wire.identity(), '0.4.0')) stored.mode = 'auto';
        const mode = await runningModeFor(stored.mode);
        const running = await api.json(runningList, { path: '/api/whitelist' });
        const inForce = restricts({ mode, entries: running });

        if (mode === 'auto' && stored.mode === 'auto') {
            const entries = inForce ? running : await readParked();
            return { file, whitelist: { entries, inForce, enforced: inForce, switching: 'byEntries' } };
        }
        const entries = inForce ? running : stored.entries;
        return { file, whitelist: { entries, inForce, enforced: restricts(stored), switching: 'atRestart' } };
    }

    async function writeByEntries({ entries, enforced }: WhitelistSetting, before: Reading): Promise<WhitelistWrite> {
        // Another client's list hides what was parked before it, but does not erase it.
        const hidden = difference(await readParked(), before.whitelist.entries);
        if (enforced) {
            const written = await postList(wire, config, before.file, entries);
            await park(hidden).catch(noop);
            return written;
        }
        // Saved first, so that the entries are never in neither place.
        await park([...hidden, ...entries]);
        return before.whitelist.inForce ? postList(wire, config, before.file, []) : 'saved';
    }

    async function write(setting: WhitelistSetting, before: Reading): Promise<WhitelistWrite> {
        const { switching, enforced, inForce } = before.whitelist;
        if (switching === 'byEntries') return writeByEntries(setting, before);

        const isSwitched = setting.enforced !== enforced;
        if (inForce && !isSwitched) return postList(wire, config, before.file, setting.entries);
        const edit = isSwitched ? modeEdit(setting.enforced) : listEdit(setting.entries);
        await config.write(patchConfig(before.file, [edit]), before.file);
        return 'saved';
    }

    return guardWhitelist({ read, write });
}

import { isEqual, isSubset, pickBy } from 'es-toolkit';
import { valuesOrNull } from '@/station/config/document';
import { isMask, isSecret } from '@/station/config/document/secrets';
import { editsOf, settingsIn, specsOf, TABLES } from '@/station/integrations/tables';
import type { ConfigControl, ConfigTable, StationConfig } from '@/station/model/config';
import type { Integration, IntegrationKind, SaveOutcome } from '@/station/model/integrations';
import { StationError } from '@/station/model/stationError';
import { tableAt } from '@/station/config/document/values';
import { maskOf } from '../config/masking';
import type { FlowWire } from '../frames';
import { LIVE_ROUTES, readLive, type LiveKind } from './readLive';
import { rewriteTable } from './tableRewrite';

// A live route rewrites the whole table from the settings in effect, without parsing the file or checking the result.

interface SaveContext {
    wire: FlowWire;
    config: ConfigControl;
    /** The config just before the save. */
    file: StationConfig;
}

const APPLIED_ONLY = 'Applied at runtime';
const PAGE_SENDING_KEYS = ['api_url', 'username', 'password'];

export async function saveInFile(
    config: ConfigControl,
    kind: IntegrationKind,
    changes: ConfigTable,
): Promise<SaveOutcome> {
    await config.change(() => editsOf(kind, changes));
    return 'needsRestart';
}

/** A sub-table, or a header spelt another way, would end up defined twice, and the station could not start. */
function survivesRewrite({ syntax, text }: StationConfig, kind: LiveKind): boolean {
    const assignments = specsOf(kind).map(({ key }) => `${key} = 0`);
    return valuesOrNull({ syntax, text: rewriteTable(text, TABLES[kind], assignments) }) !== null;
}

/** Such a secret waits for a restart. The app sees only its mask, so it could not be put back. */
function holdsUnusedSecret(table: ConfigTable, masksInEffect: ConfigTable): boolean {
    return Object.entries(masksInEffect).some(([key, mask]) => {
        const secret = table[key];
        if (typeof secret !== 'string' || !secret) return false;
        return (isMask(secret) ? secret : maskOf({ key, secret })) !== mask;
    });
}

/** Puts back what only the file held: keys that the route does not know, and edits that wait for a restart. */
function restoreOthers(config: ConfigControl, kind: LiveKind, others: ConfigTable): Promise<void> {
    return config.change((values) => {
        const rewritten = settingsIn(values, kind);
        return editsOf(
            kind,
            pickBy(others, (value, key) => !isSecret([key]) && !isEqual(value, rewritten[key])),
        );
    });
}

/** The paging receiver keeps the settings that it logged in with for as long as its link lasts. */
function missesReceiver({ kind, status }: Integration, changes: ConfigTable): boolean {
    const isLoggedIn = kind === 'paging' && (status === 'connected' || status === 'needsRestart');
    return isLoggedIn && !isSubset(PAGE_SENDING_KEYS, Object.keys(changes));
}

export async function saveLive(
    { wire, config, file }: SaveContext,
    kind: LiveKind,
    changes: ConfigTable,
): Promise<SaveOutcome> {
    const { integration, masks, assumed } = await readLive(wire, kind);
    const json = { ...assumed, ...changes };
    const others = pickBy(tableAt(file.values, [TABLES[kind]]), (_, key) => !(key in json));
    const isSafe = file.values && survivesRewrite(file, kind) && !holdsUnusedSecret(others, masks);
    if (!isSafe) return saveInFile(config, kind, changes);

    const reply = await wire.api.text({ method: 'POST', path: LIVE_ROUTES[kind], json });
    if (reply.startsWith(APPLIED_ONLY)) return 'notStored';
    if (reply.trim() !== 'OK') throw new StationError('badReply');

    const outcome = missesReceiver(integration, changes) ? 'needsRestart' : 'saved';
    if (Object.keys(others).length === 0) return outcome;
    return restoreOthers(config, kind, others).then(
        () => outcome,
        () => 'othersReset',
    );
}

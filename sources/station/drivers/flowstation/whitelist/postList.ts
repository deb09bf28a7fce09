import { noop } from 'es-toolkit';
import { parseConfig, patchConfig } from '@/station/config/document';
import { changesBetween, tableAt } from '@/station/config/document/values';
import { ConfigError, type ConfigControl, type StationConfig } from '@/station/model/config';
import type { Issi } from '@/station/model/identity';
import type { WhitelistWrite } from '@/station/model/whitelist';
import { listEdit } from '@/station/whitelist/securityKeys';
import type { FlowWire } from '../frames';

const TABLE = ['security'];
const PLAIN_HEADER = /^[ \t]*\[security\]/m;
const LIST_LINE = /^[ \t]*["']?issi_whitelist\b.*/m;
const PLAIN_LIST = /^\s*issi_whitelist\s*=\s*\[[^\]#]*\]\s*$/;

/** The station saves a list by replacing one line. That breaks a longer array, and drops a comment beside it. */
function suitsLineWriter({ text, values }: StationConfig): boolean {
    const line = LIST_LINE.exec(text)?.[0];
    return (!values?.security || PLAIN_HEADER.test(text)) && (line === undefined || PLAIN_LIST.test(line));
}

/** The same settings, with the table written afresh. */
function plainLayoutOf(file: StationConfig): string {
    const without = patchConfig(file, [{ path: TABLE, value: undefined }]);
    const text = patchConfig({ ...file, text: without }, [{ path: TABLE, value: tableAt(file.values, TABLE) }]);
    if (!suitsLineWriter({ ...file, text })) throw new ConfigError({ kind: 'unpatchable' });
    return text;
}

/** Writes whichever of the operator's layouts has exactly the values that the station now holds. */
async function restoreLayout(config: ConfigControl, layouts: string[]): Promise<void> {
    const now = await config.read();
    const fitting = layouts.find((text) => changesBetween(parseConfig({ ...now, text }), now.values).length === 0);
    if (fitting) await config.write(fitting, now);
}

/** Puts a list in force. The config file is valid after each step, wherever the link may drop. */
export async function postList(
    { api }: FlowWire,
    config: ConfigControl,
    file: StationConfig,
    entries: readonly Issi[],
): Promise<WhitelistWrite> {
    async function post(): Promise<WhitelistWrite> {
        const reply = await api.text({ method: 'POST', path: '/api/whitelist', json: { issi_whitelist: entries } });
        return reply.includes('failed to write config') ? 'unsaved' : 'saved';
    }

    if (suitsLineWriter(file)) return post();
    if (!file.values) throw new ConfigError({ kind: 'brokenOnStation' });

    const edited = patchConfig(file, [listEdit(entries)]);
    await config.write(plainLayoutOf(file), file);
    // The list stands even if the layout cannot be put back, and the config history has the old text.
    return post().finally(() => restoreLayout(config, [edited, file.text]).catch(noop));
}

import { omit } from 'es-toolkit';
import { isSecret } from '@/station/config/document/secrets';
import { isList, isTable } from '@/station/config/document/values';
import { maskOf } from '@/station/drivers/flowstation/config/masking';
import { LIVE_ROUTES, type LiveKind } from '@/station/drivers/flowstation/integrations/readLive';
import { rewriteTable } from '@/station/drivers/flowstation/integrations/tableRewrite';
import { TABLES } from '@/station/integrations/tables';
import type { ConfigTable } from '@/station/model/config';
import { json, plain, type StandInReply, type StandInRequest } from '../../standIn';
import type { FlowServer } from '../flowServer';
import { changesIn, COMPLAINTS } from './posted';
import { fieldsOf, jsonComplaint } from './replies';
import { RUNTIMES } from './runtime';

function withMasks(settings: ConfigTable): object {
    const fields = Object.entries(settings).flatMap(([key, value]) => {
        if (!isSecret([key])) return [[key, value]];
        return [
            [`${key}_masked`, maskOf({ key, secret: String(value) })],
            [key === 'bot_token' ? 'token_set' : `${key}_set`, value !== ''],
        ];
    });
    return Object.fromEntries(fields);
}

function inlineToml(value: unknown): string {
    if (isList(value)) return `[${value.map(inlineToml).join(', ')}]`;
    if (!isTable(value)) return JSON.stringify(value);
    return `{${Object.entries(value)
        .map(([code, target]) => `"${code}" = ${target}`)
        .join(', ')}}`;
}

export function serveSettings({ route, simulator: { config, integrations, power } }: FlowServer): void {
    const { settings, surroundings } = integrations;
    // The bot's route does not know this key, so a save erases it from the file.
    const exposed = (kind: LiveKind): ConfigTable => omit(settings.inEffect(kind), ['alert_health']);

    function save(kind: LiveKind, request: StandInRequest): StandInReply {
        const posted = fieldsOf(request);
        if (!posted) return plain(`Invalid ${jsonComplaint(request)}`, 400);
        const changes = changesIn(posted, kind);
        const complaint = COMPLAINTS[kind]({ ...exposed(kind), ...changes });
        if (complaint) return plain(complaint, 400);

        settings.override(kind, changes);
        if (!surroundings.canWriteConfig) {
            return plain('Applied at runtime; failed to write config file (check permissions)');
        }
        const assignments = Object.entries(exposed(kind)).map(([key, value]) => `${key} = ${inlineToml(value)}`);
        config.text = rewriteTable(config.text, TABLES[kind], assignments);
        return plain('OK');
    }

    power.on('boot', () => {
        if (!config.running().wx_service) settings.override('weather', { service_issi: 0, periodic_interval_secs: 0 });
    });

    for (const [kind, path] of Object.entries(LIVE_ROUTES) as [LiveKind, string][]) {
        route(`GET ${path}`, () => json({ ...withMasks(exposed(kind)), ...RUNTIMES[kind]?.(integrations.read(kind)) }));
        route(`POST ${path}`, (request) => save(kind, request));
    }
}

import { nullIfUnsupported } from '@/station/integrations/absence';
import type { ConfigControl } from '@/station/model/config';
import type { Integration, IntegrationControl, IntegrationKind } from '@/station/model/integrations';
import type { FlowWire } from '../frames';
import { createBot } from './bot';
import { followBotStartup } from './botStartup';
import { createPaging } from './paging';
import { readLive } from './readLive';
import { saveInFile, saveLive } from './saving';
import { readSip } from './sip';

export { createWifi } from './wifi';

export function createIntegrations(wire: FlowWire, config: ConfigControl): IntegrationControl {
    const judgeStartup = followBotStartup(wire, config);

    async function read(kind: IntegrationKind): Promise<Integration> {
        if (kind === 'sip') return readSip(wire, config);
        const { integration } = await readLive(wire, kind);
        if (kind !== 'bot') return integration;

        const { isStarted, emergencies } = await judgeStartup(await config.read());
        const isWaiting = integration.status === 'on' && !isStarted;
        return { ...integration, emergencies, status: isWaiting ? 'needsRestart' : integration.status };
    }

    return {
        read: (kind) => read(kind).catch(nullIfUnsupported),
        async save(kind, changes) {
            if (kind === 'sip') return saveInFile(config, kind, changes);
            const file = await config.read();
            const isWaiting = kind === 'bot' && !(await judgeStartup(file)).isStarted;
            const outcome = await saveLive({ wire, config, file }, kind, changes);
            return outcome === 'saved' && isWaiting && changes.enabled ? 'needsRestart' : outcome;
        },
        bot: createBot(wire),
        paging: createPaging(wire),
    };
}

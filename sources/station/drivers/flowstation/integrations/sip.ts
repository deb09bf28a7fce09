import { z } from 'zod';
import { hideSecrets, isSwitchedOn, settingsIn } from '@/station/integrations/tables';
import { orNull } from '@/station/link/decoding';
import type { ConfigControl } from '@/station/model/config';
import type { Integration, IntegrationStatus } from '@/station/model/integrations';
import type { FlowWire } from '../frames';

// A build without the SIP bridge stays `disabled` whatever its config says.
const STATUSES: Partial<Record<string, IntegrationStatus>> = {
    disabled: 'notRunning',
    'not registered': 'unregistered',
    registering: 'connecting',
    'auth challenge': 'connecting',
    registered: 'registered',
};

const sipReply = z.object({
    config: z.object({ enabled: z.boolean(), remote: orNull(z.string()) }),
    runtime: z.object({ register_status: z.string(), active_dialogs: orNull(z.int()), last_error: orNull(z.string()) }),
});

/** The state is the running bridge's. The settings are the file's, because only a restart applies them. */
export async function readSip({ api }: FlowWire, config: ConfigControl): Promise<Integration> {
    const { config: running, runtime } = await api.json(sipReply, { path: '/api/asterisk/status' });
    const { values } = await config.read();
    const stored = { kind: 'sip', ...hideSecrets(values ? settingsIn(values, 'sip') : {}) } as const;
    if (!running.enabled) return { ...stored, status: isSwitchedOn(stored.settings) ? 'needsRestart' : 'off' };

    const failure = runtime.register_status.startsWith('failed') ? runtime.register_status : null;
    return {
        ...stored,
        status: failure ? 'failed' : (STATUSES[runtime.register_status] ?? 'unknown'),
        lastError: runtime.last_error ?? failure,
        server: running.remote,
        activeCalls: runtime.active_dialogs,
    };
}

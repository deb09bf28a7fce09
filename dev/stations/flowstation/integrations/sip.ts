import { pick } from 'es-toolkit';
import { settingsIn } from '@/station/integrations/tables';
import type { IntegrationStatus } from '@/station/model/integrations';
import { sipActivity } from '@/station/simulator/integrations/sip';
import { json } from '../../standIn';
import type { FlowServer } from '../flowServer';

const STATED_KEYS = [
    'auth_user',
    'local_user',
    'outbound_prefix',
    'realm',
    'register',
    'service_numbers',
    'strip_outbound_prefix',
];

const REGISTRATIONS: Partial<Record<IntegrationStatus, string>> = {
    unregistered: 'not registered',
    connecting: 'registering',
    registered: 'registered',
    failed: 'failed 403',
};

/** Stands for a build that has the SIP bridge. */
export function serveSip({ route, simulator: { config, integrations } }: FlowServer): void {
    route('GET /api/asterisk/status', () => {
        const sip = settingsIn(config.running(), 'sip');
        const { status, activeCalls, lastError } = sipActivity(sip, integrations.surroundings);
        const shared = pick(sip, ['enabled', 'codec']);
        const addresses = {
            remote: `${sip.remote_host}:${sip.remote_port}`,
            rtp_port_range: `${sip.rtp_port_min}-${sip.rtp_port_max}`,
            sip_listen: `${sip.bind_addr}:${sip.bind_port}`,
        };
        return json({
            config: { ...shared, ...addresses, ...pick(sip, STATED_KEYS), configured: true },
            runtime: {
                ...shared,
                ...(sip.enabled ? addresses : { remote: '', rtp_port_range: '', sip_listen: '' }),
                configured: sip.enabled,
                register_status: REGISTRATIONS[status] ?? 'disabled',
                active_dialogs: activeCalls ?? 0,
                last_error: lastError ?? null,
                last_rx: null,
                last_tx: null,
            },
        });
    });
}

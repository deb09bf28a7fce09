import type { ConfigTable } from '@/station/model/config';
import type { Integration } from '@/station/model/integrations';
import type { Surroundings } from './settings';

type SipActivity = Pick<Integration, 'status' | 'server' | 'activeCalls' | 'lastError'>;

/** The exchange takes any password but an empty one. */
export function sipActivity(settings: ConfigTable, { hasInternet }: Surroundings): SipActivity {
    if (!settings.enabled) return { status: 'off' };
    const bridge = { server: `${settings.remote_host}:${settings.remote_port}`, activeCalls: 0 };
    if (!settings.register) return { ...bridge, status: 'unregistered' };
    if (!hasInternet) return { ...bridge, status: 'connecting' };
    if (!settings.password) return { ...bridge, status: 'failed', lastError: 'REGISTER failed with SIP 403' };
    return { ...bridge, status: 'registered' };
}

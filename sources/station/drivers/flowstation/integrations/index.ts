import type { ConfigControl } from '@/station/model/config';
import type { IntegrationControl } from '@/station/model/integrations';
import type { WifiControl } from '@/station/model/wifi';
import type { FlowWire } from '../frames';

export function createIntegrations(_wire: FlowWire, _config: ConfigControl): IntegrationControl {
    return { emergencyCover: async () => 'noBot' };
}

export function createWifi(_wire: FlowWire): WifiControl {
    return {};
}

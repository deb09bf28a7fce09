import type { IntegrationControl } from '@/station/model/integrations';
import type { WifiControl } from '@/station/model/wifi';
import type { TokenWire } from '../frames';

export function createIntegrations(_wire: TokenWire): IntegrationControl {
    return { emergencyCover: async () => 'noBot' };
}

export function createWifi(_wire: TokenWire): WifiControl {
    return {};
}

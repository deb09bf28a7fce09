import type { ConfigControl } from '@/station/model/config';
import type { WhitelistControl } from '@/station/model/whitelist';
import type { FlowWire } from '../frames';

export function createWhitelist(_wire: FlowWire, _config: ConfigControl): WhitelistControl {
    return {};
}

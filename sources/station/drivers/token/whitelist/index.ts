import type { WhitelistControl } from '@/station/model/whitelist';
import type { TokenWire } from '../frames';

export function createWhitelist(_wire: TokenWire): WhitelistControl {
    return {};
}

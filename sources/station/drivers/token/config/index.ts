import type { ConfigControl } from '@/station/model/config';
import type { TokenWire } from '../frames';

export function createConfig(_wire: TokenWire): ConfigControl {
    return {};
}

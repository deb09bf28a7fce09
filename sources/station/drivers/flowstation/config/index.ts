import type { ConfigControl } from '@/station/model/config';
import type { FlowWire } from '../frames';

export function createConfig(_wire: FlowWire): ConfigControl {
    return {};
}

import type { Instruments } from '@/station/model/instruments';
import type { TokenWire } from '../frames';

export function createInstruments(_wire: TokenWire): Instruments {
    return {};
}

import type { Instruments } from '@/station/model/instruments';
import type { FlowWire } from '../frames';

export function createInstruments(_wire: FlowWire): Instruments {
    return {};
}

import type { Call, CallEvent } from './call';
import type { Capabilities } from './capabilities';
import type { Emergency, EmergencyEvent } from './emergency';
import type { Gssi, Issi } from './identity';
import type { Radio, RadioEvent, Signal } from './radio';
import type { StationStatus, StatusEvent } from './status';
import type { TrafficEvent } from './traffic';

/** The station's whole live state. Each connection starts with one, and it replaces everything before it. */
export interface Snapshot {
    capabilities: Capabilities;
    status: StationStatus;
    radios: readonly Radio[];
    signals: ReadonlyMap<Issi, Signal>;
    talkgroupNames: ReadonlyMap<Gssi, string>;
    calls: readonly Call[];
    emergencies: readonly Emergency[];
}

export type StationEvent =
    { type: 'snapshot'; snapshot: Snapshot } | StatusEvent | RadioEvent | CallEvent | EmergencyEvent | TrafficEvent;

export type EventOf<Type extends StationEvent['type']> = Extract<StationEvent, { type: Type }>;
export type Emit = (event: StationEvent) => void;
export type Unsubscribe = () => void;

export function joinStops(stops: readonly Unsubscribe[]): Unsubscribe {
    return () => stops.forEach((stop) => stop());
}

export interface StationEvents {
    on<Type extends StationEvent['type']>(type: Type, listener: (event: EventOf<Type>) => void): Unsubscribe;
    onEach(listener: (event: StationEvent) => void): Unsubscribe;
}

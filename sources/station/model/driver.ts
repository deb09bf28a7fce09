import type { Records } from '@/storage/records';
import type { Access, Address, SignInMethod } from './access';
import type { CallsignSource } from './callsign';
import type { Capabilities } from './capabilities';
import type { ConfigControl } from './config';
import type { EmergencyControl } from './emergency';
import type { StationEvents } from './events';
import type { Instruments } from './instruments';
import type { IntegrationControl } from './integrations';
import type { Link } from './link';
import type { MaintenanceControl } from './maintenance';
import type { Network } from './network';
import type { RadioControl } from './radio';
import type { BroadcastControl, MessageControl } from './traffic';
import type { WhitelistControl } from './whitelist';
import type { WifiControl } from './wifi';

/**
 * One station, whatever its wire format. A command resolves when the station confirms it and otherwise rejects
 * with a `StationError`. None is ever queued or retried.
 */
export interface StationDriver {
    /** What to assume until a snapshot says what this very station can do. */
    capabilities: Capabilities;
    link: Link;
    events: StationEvents;
    radios: RadioControl;
    emergencies: EmergencyControl;
    messages: MessageControl;
    broadcasts: BroadcastControl;
    callsigns: CallsignSource;
    instruments: Instruments;
    whitelist: WhitelistControl;
    config: ConfigControl;
    maintenance: MaintenanceControl;
    integrations: IntegrationControl;
    wifi: WifiControl;
}

export interface DriverSetup {
    /** Read at each use, because a restart can move the station to a new port or login. */
    access: () => Access;
    network: Network;
    /** This station's folder on the phone. */
    records: Records;
    /** Aborts when the driver is finished with. It must then hold no socket, request or timer. */
    lifetime: AbortSignal;
}

/** A kind of station that Add Station can find at an address. */
export interface NetworkStationKind {
    createDriver(setup: DriverSetup): StationDriver;
    /** Sends no secret. Gives null when something else answers, and rejects when nothing usable does. */
    recognise(address: Address, network: Network, signal: AbortSignal): Promise<SignInMethod | null>;
}

export type StationFault =
    | 'tokenRejected'
    | 'loginRejected'
    /** Too many failed logins; the station accepts none for a while. */
    | 'lockedOut'
    /** The station said no. The detail is its own reason. */
    | 'refused'
    /** Nothing came back in time, so the station may or may not have acted. */
    | 'noAnswer'
    /** The link was down, so nothing was sent. */
    | 'offline'
    | 'unsupported'
    /** The connection failed or was cut. */
    | 'unreachable'
    /** Whatever answered is not a station: a captive portal, or another service on that port. */
    | 'notAStation'
    /** A proxy answered for a station that it cannot reach. The detail is the HTTP status. */
    | 'gateway'
    /** The detail is where the redirect pointed. It is never followed. */
    | 'redirected'
    /** A proxy, or a very old FlowStation, asks for HTTP Basic credentials. */
    | 'basicAuth'
    | 'badReply'
    /** HTTP works, but the WebSocket does not open. */
    | 'feedBlocked'
    /** The WebSocket is open, but nothing arrives on it. */
    | 'silent'
    | 'tooLarge'
    | 'tooManyRadios';

export class StationError extends Error {
    constructor(
        readonly fault: StationFault,
        readonly detail: string | null = null,
    ) {
        super(detail ? `${fault}: ${detail}` : fault);
        this.name = 'StationError';
    }
}

export function hasFault(error: unknown, ...faults: StationFault[]): boolean {
    return error instanceof StationError && faults.includes(error.fault);
}

export function isRejection(error: unknown): boolean {
    return hasFault(error, 'tokenRejected', 'loginRejected');
}

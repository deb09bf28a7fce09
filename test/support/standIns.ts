import { STAND_IN_LOGIN, STAND_IN_TOKEN } from '../../dev/logins';
import { createFlowStandIn } from '../../dev/stations/flowstation';
import { createTokenStandIn } from '../../dev/stations/token';

export const NETWORK_KINDS = ['token', 'flowstation'];
export const ALL_KINDS = [...NETWORK_KINDS, 'demo'];

export const CREDENTIALS = {
    token: { method: 'token', token: STAND_IN_TOKEN },
    flowstation: { method: 'login', ...STAND_IN_LOGIN },
};

/** A stand-in on which nothing happens unless the test makes it. */
export function createStandIn(kind, options = {}) {
    return (kind === 'token' ? createTokenStandIn : createFlowStandIn)({ lively: false, ...options });
}

/** Boots a stand-in on a memory network, and gives it with the access that reaches it. */
export function placeStandIn(network, kind, { host = 'station.test', port = 8080, ...options } = {}) {
    const standIn = createStandIn(kind, options);
    network.hosts.set(`${host}:${port}`, standIn);
    standIn.simulator.power.boot();
    return { standIn, access: { address: { host, port, tls: false }, credentials: CREDENTIALS[kind] } };
}

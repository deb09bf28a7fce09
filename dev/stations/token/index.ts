import { delay } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '@/station/link/decoding';
import { createSimulator, type SimulatorOptions } from '@/station/simulator';
import { STAND_IN_TOKEN } from '../../logins';
import { createAudience } from '../audience';
import type { StandIn, StandInReply, StandInRequest } from '../standIn';
import { serveCalls } from './calls';
import { serveConfig } from './config';
import { serveEmergencies } from './emergencies';
import { serveInstruments } from './instruments';
import { serveIntegrations } from './integrations';
import { serveMaintenance } from './maintenance';
import { serveRadios } from './radios';
import { API_ROOT, createRouter } from './router';
import { serveStatus } from './status';
import { DONE, refusal, type TokenServer } from './tokenServer';
import { serveTraffic } from './traffic';
import { serveWhitelist } from './whitelist';

export type TokenStandInOptions = SimulatorOptions & {
    /** How far the station's clock runs ahead. */
    clockErrorMs?: number;
};

export interface TokenStandIn extends StandIn, TokenServer {
    settings: {
        token: string;
        /** Holds each command this long and then turns it down, as a stalled station would. */
        stallMs: number;
    };
}

const PARTS = [
    serveRadios,
    serveCalls,
    serveEmergencies,
    serveStatus,
    serveTraffic,
    serveInstruments,
    serveConfig,
    serveWhitelist,
    serveMaintenance,
    serveIntegrations,
];

const STALL_ROUTE = '/stand-in/stall';
const ping = z.object({ type: z.literal('ping') });

function unauthorized(): StandInReply {
    const reply = refusal(401, 'Token rejected');
    return { ...reply, headers: { ...reply.headers, 'www-authenticate': 'Bearer' } };
}

/** The token API of docs/token-api.md over the simulator. */
export function createTokenStandIn({ clockErrorMs = 0, ...options }: TokenStandInOptions = {}): TokenStandIn {
    const simulator = createSimulator(options);
    const audience = createAudience(simulator);
    const router = createRouter();
    const settings = { token: STAND_IN_TOKEN, stallMs: 0 };
    const isAdmitted = ({ headers }: StandInRequest): boolean => headers.authorization === `Bearer ${settings.token}`;

    const server: TokenServer = {
        simulator,
        audience,
        route: router.route,
        publish: (type, data) => audience.send({ type, data }),
        stamp: (at) => new Date(at + clockErrorMs).toISOString(),
    };
    for (const servePart of PARTS) servePart(server);
    router.route(`PUT ${STALL_ROUTE}`, ({ read }) => {
        settings.stallMs = read(z.object({ ms: z.int().min(0) })).ms;
        return DONE;
    });

    return {
        ...server,
        settings,
        async answer(request) {
            if (!isAdmitted(request)) return unauthorized();
            const isCommand = request.method !== 'GET' && request.path !== API_ROOT + STALL_ROUTE;
            if (!isCommand || settings.stallMs === 0) return router.answer(request);
            await delay(settings.stallMs);
            return refusal(500, 'The station is stalled');
        },
        upgrade(request) {
            if (!isAdmitted(request)) return unauthorized();
            return (client) => {
                client.send(JSON.stringify({ type: 'snapshot', data: audience.snapshot() }));
                return audience.admit(client, (text) => {
                    if (ping.safeParse(parseJson(text)).success) audience.sendTo(client, { type: 'pong', data: {} });
                });
            };
        },
    };
}

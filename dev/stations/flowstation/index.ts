import { isPlainObject, maxBy } from 'es-toolkit';
import { parseJson } from '@/station/link/decoding';
import { createSimulator, type SimulatorOptions } from '@/station/simulator';
import { STAND_IN_LOGIN } from '../../logins';
import { createAudience } from '../audience';
import { html, type StandIn } from '../standIn';
import { serveCalls } from './calls';
import { serveCallsigns } from './callsigns';
import { flowConfigOptions, serveConfig } from './config';
import { serveEmergencies } from './emergencies';
import type { FlowServer } from './flowServer';
import { createGate, UNAUTHORIZED, type Login } from './gate';
import { serveInstruments } from './instruments';
import { serveIntegrations } from './integrations';
import { createJournal } from './journal';
import { serveMaintenance } from './maintenance';
import { serveRadios } from './radios';
import { serveStatus } from './status';
import { serveTraffic } from './traffic';
import { serveWhitelist } from './whitelist';

export type FlowStandInOptions = SimulatorOptions & {
    /** Null is a station with no password. */
    login?: Login | null;
    utcOffsetMinutes?: number;
    /** Served for `/` and for every unknown route. */
    dashboardPage?: string;
};

export interface FlowStandIn extends StandIn, FlowServer {
    directory: { online: boolean };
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

/** FlowStation v0.4.0's wire format, quirks included, over the simulator. */
export function createFlowStandIn({
    login = STAND_IN_LOGIN,
    utcOffsetMinutes = 120,
    dashboardPage = '<!doctype html><title>FlowStation stand-in</title>',
    ...options
}: FlowStandInOptions = {}): FlowStandIn {
    const simulator = createSimulator({ ...flowConfigOptions(login), ...options });
    const audience = createAudience(simulator);
    const journal = createJournal(simulator, audience, utcOffsetMinutes);
    const gate = createGate(simulator, journal, login);
    const routes = new Map<string, StandIn['answer']>();
    const commands = new Map<unknown, (command: Record<string, unknown>) => void>();
    const directory = { online: true };

    const server: FlowServer = {
        simulator,
        audience,
        gate,
        journal,
        route: (pattern, answer) => routes.set(pattern, answer),
        command: (type, run) => commands.set(type, run),
    };
    for (const servePart of PARTS) servePart(server);
    serveCallsigns(server, () => directory.online);

    function runCommand(text: string): void {
        const command = parseJson(text);
        if (isPlainObject(command)) commands.get(command.type)?.(command);
    }

    return {
        ...server,
        directory,
        answer(request) {
            const line = `${request.method} ${request.path} HTTP/1.1`;
            const intercepted = gate.intercept(request);
            if (intercepted !== undefined) return intercepted;
            if (line.includes('/ws')) return null;

            const matches = [...routes].filter(([pattern]) => line.includes(pattern));
            const answer = maxBy(matches, ([pattern]) => pattern.length)?.[1];
            return answer ? answer(request) : html(dashboardPage);
        },
        upgrade(request) {
            if (!gate.isAdmitted(request)) return UNAUTHORIZED;
            return (client) => {
                client.send(JSON.stringify({ ...audience.snapshot(), type: 'snapshot' }));
                return audience.admit(client, runCommand);
            };
        },
    };
}

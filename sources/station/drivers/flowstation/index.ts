import { createHttp } from '@/station/link/http';
import { followRadios } from '@/station/link/radioRoster';
import { createWire } from '@/station/link/wire';
import { originOf } from '@/station/model/access';
import type { DriverSetup, NetworkStationKind, StationDriver } from '@/station/model/driver';
import { translateCallFrames } from './callFeed';
import { createCallsigns } from './callsigns';
import { capabilitiesOf } from './capabilities';
import { createConfig } from './config';
import { createEmergencies, emergenciesOf } from './emergencies';
import { flowFrames, type FlowWire } from './frames';
import { readIdentity, type FlowIdentity } from './identity';
import { createInstruments } from './instruments';
import { createIntegrations, createWifi } from './integrations';
import { createMaintenance } from './maintenance';
import { createRadioControl } from './radioControl';
import { followHandovers, followSelectedTalkgroups, radiosOf, translateRadioFrames } from './radioFeed';
import { recognise } from './recognise';
import { createSession, type FlowSession } from './session';
import { followStandby } from './standby';
import { createStationClock } from './stationClock';
import { translateStatusFrames } from './statusFeed';
import { createTraffic } from './traffic';
import { createWhitelist } from './whitelist';

function openWire(setup: DriverSetup, session: FlowSession): FlowWire {
    let identity: FlowIdentity | null = null;
    const wire = createWire(setup, {
        format: { schemas: flowFrames, bulkyType: 'tx_visual' },
        send: session.send,
        async prepare(api) {
            identity = await readIdentity(api);
            return { url: `${originOf(setup.access().address, 'ws')}/ws`, headers: session.headers() };
        },
    });
    const isStandingBy = followStandby(wire, () => identity?.wasStandingBy ?? false);
    return { ...wire, identity: () => identity, isStandingBy, clock: createStationClock(wire) };
}

function translateSnapshots(wire: FlowWire): void {
    const callsOf = translateCallFrames(wire);
    const statusOf = translateStatusFrames(wire);
    wire.frames.on('snapshot', (frame) => {
        const onAir = wire.isStandingBy() ? { ...frame, ms: [], calls: [] } : frame;
        const snapshot = {
            capabilities: capabilitiesOf(wire.identity()),
            status: statusOf(frame),
            calls: callsOf(onAir),
            emergencies: emergenciesOf(frame, wire),
            ...radiosOf(onAir),
        };
        wire.emit({ type: 'snapshot', snapshot });
    });
}

function createDriver(setup: DriverSetup): StationDriver {
    const session = createSession(createHttp(setup.network, setup.lifetime), setup.access);
    const wire = openWire(setup, session);
    const roster = followRadios(wire.events);
    translateSnapshots(wire);
    translateRadioFrames(wire, roster);
    followHandovers(wire, roster);
    followSelectedTalkgroups(wire, roster);
    const config = createConfig(wire);

    return {
        capabilities: capabilitiesOf(null),
        events: wire.events,
        link: {
            ...wire.link,
            retryNow() {
                session.forgetRefusal();
                wire.link.retryNow();
            },
        },
        radios: createRadioControl(wire, roster, () => capabilitiesOf(wire.identity())),
        ...createTraffic(wire),
        emergencies: createEmergencies(wire),
        callsigns: createCallsigns(wire),
        instruments: createInstruments(wire),
        config,
        whitelist: createWhitelist(wire, config),
        maintenance: createMaintenance(wire, config),
        integrations: createIntegrations(wire, config),
        wifi: createWifi(wire),
    };
}

export const flowstation: NetworkStationKind = { recognise, createDriver };

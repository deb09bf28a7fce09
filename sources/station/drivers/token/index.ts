import type { Capabilities } from '@/station/model/capabilities';
import type { DriverSetup, NetworkStationKind, StationDriver } from '@/station/model/driver';
import { toCall, translateCallFrames } from './callFeed';
import { createCallsigns } from './callsigns';
import { createConfig } from './config';
import { createEmergencies, emergenciesOf } from './emergencies';
import { createInstruments } from './instruments';
import { createIntegrations, createWifi } from './integrations';
import { createMaintenance } from './maintenance';
import { openWire } from './openWire';
import { createRadios, radiosOf } from './radios';
import { recognise } from './recognise';
import { statusOf, translateStatusFrames } from './statusFeed';
import { createTraffic } from './traffic';
import { createWhitelist } from './whitelist';

const capabilities: Capabilities = {
    sdsAlphabet: 'unicode',
    kickedRadiosReturn: true,
    regroupNameLength: 15,
    reportsRegroupAnswer: true,
    broadcasts: 'queue',
};

function createDriver(setup: DriverSetup): StationDriver {
    const wire = openWire(setup);
    wire.frames.on('snapshot', (frame) => {
        const snapshot = {
            capabilities: { ...capabilities, kickedRadiosReturn: frame.kickedRadiosReturn },
            status: statusOf(frame),
            calls: frame.calls.flatMap((call) => toCall(call, wire) ?? []),
            emergencies: emergenciesOf(frame, wire),
            ...radiosOf(frame, wire),
        };
        wire.emit({ type: 'snapshot', snapshot });
    });
    translateCallFrames(wire);
    translateStatusFrames(wire);

    return {
        capabilities,
        events: wire.events,
        link: wire.link,
        radios: createRadios(wire),
        ...createTraffic(wire),
        emergencies: createEmergencies(wire),
        callsigns: createCallsigns(wire),
        instruments: createInstruments(wire),
        config: createConfig(wire),
        whitelist: createWhitelist(wire),
        maintenance: createMaintenance(wire),
        integrations: createIntegrations(wire),
        wifi: createWifi(wire),
    };
}

export const token: NetworkStationKind = { recognise, createDriver };

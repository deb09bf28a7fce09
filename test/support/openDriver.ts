import { NETWORK_KINDS } from '@/station/drivers';
import { createDemoDriver } from '@/station/drivers/demo';
import { createSimulator } from '@/station/simulator';
import { createMemoryStore } from '@/storage/memoryStore';
import { openRecords } from '@/storage/records';
import { createMemoryNetwork } from '../fakes/memoryNetwork';
import { pass } from './fakeClock';
import { placeStandIn } from './standIns';

/** A driver and its station, not yet connected. `seen` collects every event. */
export function prepareDriver(kind, options = {}) {
    const lifetime = new AbortController();
    const network = createMemoryNetwork();
    const { standIn, access } = kind === 'demo' ? {} : placeStandIn(network, kind, options);
    const simulator = standIn?.simulator ?? createSimulator({ lively: false, ...options });
    const setup = {
        access: () => access,
        network,
        records: openRecords(createMemoryStore()),
        lifetime: lifetime.signal,
    };
    const driver = standIn ? NETWORK_KINDS[kind].createDriver(setup) : createDemoDriver(simulator, lifetime.signal);

    const events = [];
    driver.events.onEach((event) => events.push(event));
    const seen = (type) => events.filter((event) => event.type === type);
    return { driver, simulator, standIn, network, access, lifetime, seen, link: () => driver.link.status.getState() };
}

export async function openDriver(kind, options = {}) {
    const prepared = prepareDriver(kind, options);
    prepared.driver.link.open();
    await pass();
    return prepared;
}

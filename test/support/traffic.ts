import { findAll } from '@/station/traffic/search';
import { pass, settled } from './fakeClock';
import { launch } from './openApp';
import { placeStandIn } from './standIns';

export const trafficOf = (app) => app.connection().traffic;
export const kept = (app, name = 'texts') => settled(findAll([trafficOf(app)[name]]));
export const textsOf = async (app) => (await kept(app)).map(({ text }) => text).reverse();
export const say = ({ simulator }, text, from = 2620001) => simulator.traffic.transmit({ from, text });

export async function whileAway(app, happen) {
    app.services.inForeground.setState(false);
    await pass();
    await happen();
    app.services.inForeground.setState(true);
    await pass(300);
}

/** The station has a past when the app first meets it. */
export async function openAfter(kind, options, happen) {
    const app = await launch();
    const { standIn, access } = placeStandIn(app.services.network, kind, options);
    await happen(standIn);
    await app.runtime.switchboard.saveAndOpen({ name: 'Hilltop', kind, access });
    await pass(300);
    return { ...app, standIn, simulator: standIn.simulator };
}

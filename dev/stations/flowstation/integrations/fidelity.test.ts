import { cloneDeepWith } from 'es-toolkit';
import { expect, test } from 'vitest';
import { parseJson } from '@/station/link/decoding';
import { createFlowStandIn } from '..';
import { exchanges } from '../../../recordings';

const ROUTES = /^\/api\/(telegram|dapnet|geoalarm|wx|snom-notify|asterisk|wifi)/;

/** Names, ids and times are the stand-in's own, and the recorded station ran no workers, so only their types count. */
function comparable(body) {
    return cloneDeepWith(parseJson(body) ?? body, (value, key) => {
        if (key === 'runtime') return Object.keys(value).sort();
        if (key === 'chats') return Object.keys(value[0]).sort();
        return ['ts', 'id', 'callsign', 'paths', 'security'].includes(key) ? typeof value : undefined;
    });
}

test('the integration and Wi-Fi routes answer as the recorded station did', async () => {
    const station = createFlowStandIn({ lively: false, login: null });
    const { paging, surroundings, wifi } = station.simulator.integrations;
    station.simulator.power.boot();
    wifi.inRange.find(({ ssid }) => ssid === 'ExampleField').password = 'fake-wifi-key';

    const recorded = exchanges.filter(({ request }) => ROUTES.test(request.path));
    expect(recorded.length).toBeGreaterThan(50);
    for (const { name, request, response } of recorded) {
        surroundings.hasInternet = !name.endsWith('station offline');
        if (name === 'dapnet-log: after traffic') paging.receive('Test page');
        const reply = await station.answer({ ...request, body: request.body ?? '' });
        expect([reply.status, reply.headers['content-type'], comparable(reply.body)], name).toEqual([
            response.status,
            response.headers['content-type'],
            comparable(response.body),
        ]);
    }
    station.simulator.power.halt();
});

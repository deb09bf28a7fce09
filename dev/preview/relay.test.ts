import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createFlowStandIn } from '../stations/flowstation';
import { serve } from '../stations/serve';
import { openFrontDoor } from './frontDoor';
import { encodeOrder, ORDER_HEADER, RELAY_PATH } from './relayProtocol';

describe('the relay', () => {
    const standIn = createFlowStandIn({ login: null, lively: false });
    const answered = vi.spyOn(standIn, 'answer');
    let station, door, host;

    beforeAll(async () => {
        station = await serve(standIn);
        door = await openFrontDoor(0, {});
        host = `127.0.0.1:${door.address().port}`;
    });
    afterAll(() => [station, door].forEach((server) => server.close()));

    const orderFor = (url) => encodeOrder({ url: url.replace('STATION', `127.0.0.1:${station.port}`), headers: {} });

    async function statusFor(headers) {
        const request = get(`http://${host}${RELAY_PATH}`, {
            headers: { [ORDER_HEADER]: orderFor('http://STATION/api/btsinfo'), ...headers },
        });
        const [reply] = await once(request, 'response');
        return reply.resume().statusCode;
    }

    function firstMessage(origin) {
        const socket = new WebSocket(`ws://${host}${RELAY_PATH}`, orderFor('ws://STATION/ws'), { origin });
        return once(socket, 'message')
            .then(String)
            .finally(() => socket.terminate());
    }

    it('serves the preview’s own origin', async () => {
        expect(await statusFor({ origin: `http://${host}` })).toBe(200);
        expect(await statusFor({ 'sec-fetch-site': 'same-origin' })).toBe(200);
        expect(await firstMessage(`http://${host}`)).toContain('"type":"snapshot"');
    });

    it.each([
        { origin: 'http://other.test' },
        { origin: 'http://localhost:1' },
        { 'sec-fetch-site': 'cross-site' },
        { host: 'other.test', origin: 'http://other.test' },
        {},
    ])('refuses a request with %j', async (headers) => {
        answered.mockClear();
        expect(await statusFor(headers)).toBe(403);
        expect(answered).not.toHaveBeenCalled();
    });

    it('outlives a browser that resets its socket, and hangs up on the station', async () => {
        const origin = `http://${host}`;
        const socket = new WebSocket(`ws://${host}${RELAY_PATH}`, orderFor('ws://STATION/ws'), { origin });
        const [[upgraded]] = await Promise.all([once(socket, 'upgrade'), once(socket, 'message')]);
        upgraded.socket.resetAndDestroy();

        await expect.poll(() => standIn.audience.size(), { timeout: 20_000 }).toBe(0);
        expect(await firstMessage(origin)).toContain('"type":"snapshot"');
    });

    it('refuses a socket from another origin', async () => {
        await expect(firstMessage('http://other.test')).rejects.toThrow('403');
    });
});

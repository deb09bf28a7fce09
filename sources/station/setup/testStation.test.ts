import { describe, expect, it, vi } from 'vitest';
import { html } from '../../../dev/stations/standIn';
import { createMemoryNetwork } from '../../../test/fakes/memoryNetwork';
import { settled } from '../../../test/support/fakeClock';
import { NETWORK_KINDS, placeStandIn } from '../../../test/support/standIns';
import { connectOnce, findStation } from './testStation';

function place(kind, options?) {
    const network = createMemoryNetwork();
    return { network, signal: new AbortController().signal, ...placeStandIn(network, kind, options) };
}

describe('findStation', () => {
    it.each([
        ['token', {}, 'token'],
        ['flowstation', {}, 'login'],
        ['flowstation', { login: null }, 'none'],
    ])('knows a %s station %j without sending a secret', async (kind, options, signIn) => {
        const { network, access, signal } = place(kind, options);
        expect(await settled(findStation(access.address, network, signal))).toEqual({ kind, signIn });
        for (const { method, headers } of network.requests) {
            expect([method, headers.authorization, headers.cookie]).toEqual(['GET', undefined, undefined]);
        }
    });

    it.each([200, 401, 404])('does not take another web server that answers %i for a station', async (status) => {
        const { network, access, signal, standIn } = place('token');
        standIn.answer = () => html('<h1>Router login</h1>', status);
        await expect(settled(findStation(access.address, network, signal))).rejects.toMatchObject({
            fault: 'notAStation',
        });
    });
});

describe.each(NETWORK_KINDS)('connectOnce on a %s station', (kind) => {
    it('gives a snapshot and leaves nothing open', async () => {
        const { network, access, signal, standIn } = place(kind);
        const snapshot = await settled(connectOnce(kind, access, network, signal));
        expect(snapshot.status.version).toContain('0.4.0');
        expect(standIn.audience.size()).toBe(0);

        standIn.simulator.power.halt();
        expect(vi.getTimerCount()).toBe(0);
    });

    it('tells a blocked WebSocket from a refused sign-in', async () => {
        const { network, access, signal, standIn } = place(kind);
        standIn.upgrade = () => html('No upgrades here', 400);
        await expect(settled(connectOnce(kind, access, network, signal))).rejects.toMatchObject({
            fault: 'feedBlocked',
        });
    });
});

import { describe, expect, test, vi } from 'vitest';
import { pass, settled } from '../../../test/support/fakeClock';
import { openDriver } from '../../../test/support/openDriver';
import { NETWORK_KINDS } from '../../../test/support/standIns';
import { changeWifi, linkRiskOf } from './changeWifi';

const JOIN = { action: 'join', ssid: 'Example Guest', password: '', hidden: false };

describe.each(NETWORK_KINDS)('%s, when the reply never comes', (kind) => {
    /** Loses one leg of the next request, and cuts the socket as a change of network would. */
    async function joinLosing(lostLeg, meanwhile = (_network) => {}) {
        const { driver, network, lifetime } = await openDriver(kind);
        const { carry } = network.conditions;
        const onReplyLost = vi.fn();
        network.conditions.carry = (leg, deliver) => leg !== lostLeg && carry(leg, deliver);
        const outcome = changeWifi({ driver, lifetime: lifetime.signal }, JOIN, onReplyLost);
        await pass();
        network.conditions.carry = carry;
        meanwhile(network);
        network.sockets.at(-1).drop();

        await settled(outcome);
        expect(onReplyLost).toHaveBeenCalledOnce();
        expect(network.requests.filter(({ method, path }) => method === 'POST' && path.includes('wifi'))).toHaveLength(
            1,
        );
        return outcome;
    }

    test('a change that was made is done', async () => expect(await joinLosing('reply')).toBe('done'));
    test('a change that never arrived is not done', async () => expect(await joinLosing('request')).toBe('notDone'));
    test('a station that stays away is out of reach', async () =>
        expect(await joinLosing('reply', ({ hosts }) => hosts.clear())).toBe('outOfReach'));
});

test.each([
    [JOIN, '192.0.2.10', 'certain'],
    [JOIN, 'station.local', 'possible'],
    [JOIN, undefined, 'none'],
    [{ action: 'disconnect' }, '192.0.2.10', 'certain'],
    [{ action: 'radio', on: false }, '192.0.2.10', 'certain'],
    [{ action: 'radio', on: true }, '192.0.2.10', 'none'],
    [{ action: 'forget', id: 'joined' }, '192.0.2.10', 'certain'],
    [{ action: 'forget', id: 'other' }, '192.0.2.10', 'none'],
])('%j with the station at %s has a risk to the link of: %s', (change, host, risk) => {
    const saved = [
        { id: 'joined', connected: true },
        { id: 'other', connected: false },
    ];
    expect(linkRiskOf(change, { joined: { ipAddress: '192.0.2.10' }, saved }, host)).toBe(risk);
});

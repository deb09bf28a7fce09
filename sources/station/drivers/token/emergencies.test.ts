import { describe, expect, it } from 'vitest';
import { pass } from '../../../../test/support/fakeClock';
import { openWatch } from '../../../../test/support/openWatch';

const ACTIVE = { id: 'a', issi: 2620004, at: '2027-03-10T11:59:58Z', state: 'active' };
const CLEARED = { ...ACTIVE, state: 'cleared' };
const BEACON = { id: 'm', from: 2620004, to: 9999, direction: 'in', kind: 'position' };

async function hearing(...events) {
    const app = await openWatch('token');
    for (const [type, data] of events) app.standIn.audience.send({ type, data });
    await pass();
    return app.attention();
}

const emergencies = (...frames) => hearing(...frames.map((frame) => ['emergency', frame]));

describe('a token station’s emergencies', () => {
    it('are kept, and stay ended, when the start arrives after the end', async () => {
        expect(await emergencies(CLEARED, ACTIVE)).toMatchObject([{ end: { reason: 'cleared' } }]);
    });

    it('are told apart when an id is used again', async () => {
        const next = { ...ACTIVE, at: '2027-03-10T12:00:00Z' };
        expect(await emergencies(ACTIVE, CLEARED, next)).toMatchObject([{ end: null }, { end: { reason: 'cleared' } }]);
    });

    it('count even with a garbled time, place and state', async () => {
        const garbled = { ...ACTIVE, at: 'noon', lat: 999, lon: 8, state: 'raised' };
        expect(await emergencies(garbled, garbled)).toMatchObject([{ at: Date.now(), position: null, end: null }]);
    });

    it('take coordinates that follow, and the radio’s own last position', async () => {
        const attention = await hearing(
            ['emergency', ACTIVE],
            ['emergency', { ...ACTIVE, lat: 0, lon: 8.5 }],
            ['sds', { ...BEACON, lat: 50.1, lon: 8.6, at: '2027-03-10T12:00:00Z' }],
        );
        expect(attention).toMatchObject([
            { position: { lat: 0, lon: 8.5 }, lastPosition: { lat: 50.1, at: Date.now() } },
        ]);
    });

    it('include a priority call that names no caller', async () => {
        const call = { id: 'c', kind: 'group', state: 'active', talkgroup: 9, priority: 15, startedAt: ACTIVE.at };
        expect(await hearing(['call.start', call])).toMatchObject([{ issi: null, call: { talkgroup: 9 } }]);
    });
});

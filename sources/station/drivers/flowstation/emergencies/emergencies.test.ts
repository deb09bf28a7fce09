import { describe, expect, it } from 'vitest';
import { inboundFrames } from '../../../../../dev/recordings';
import { pass } from '../../../../../test/support/fakeClock';
import { jumpClock, openWatch } from '../../../../../test/support/openWatch';
import { MIDDLE_SNAPSHOT, playRecordings } from '../../../../../test/support/recordedStation';

const RADIO = 2620004;
const ADDED = { type: 'emergency_added', issi: RADIO, started_secs_ago: 0 };
const REMOVED = { type: 'emergency_removed', issi: RADIO };

const line = (ts, msg) => ({ type: 'log', level: 'WARN', ts, msg });
const entered = (ts) => line(ts, `EMERGENCY: ISSI ${RADIO} entered emergency (status to ISSI 9)`);
const cleared = (ts, reason) => line(ts, `EMERGENCY: ISSI ${RADIO} cleared (${reason})`);
const summaryOf = ({ issi, call, episodes, end }) => [issi, call ? 'call' : 'alarm', episodes, end?.reason];

/** The app on a FlowStation that says only what the test makes it say. */
async function openScripted() {
    const app = await openWatch('flowstation', { utcOffsetMinutes: 0 });
    let send;
    const reconnect = (fields = {}) =>
        app.whileAway(() => (send = playRecordings(app.standIn, { type: 'snapshot', ms: [], calls: [], ...fields })));
    await reconnect();
    return {
        ...app,
        reconnect,
        summary: () => app.attention().map(summaryOf),
        async hear(...frames) {
            frames.forEach((frame) => send(frame));
            await pass();
        },
    };
}

describe('recorded FlowStation traffic', () => {
    it('gives the right history, which the station’s log then adds nothing to', async () => {
        const app = await openScripted();
        const [greeting, ...recorded] = inboundFrames.filter(({ conn }) => conn === 2);
        await app.reconnect(greeting.frame);
        let now = greeting.t_ms;
        for (const { t_ms, frame } of recorded) {
            // The recording leaves out most of the RF frames that keep a link alive.
            for (; now < t_ms; now += 100) await pass(100).then(() => app.hear({ type: 'tx_visual' }));
            await app.hear(frame);
        }
        const expected = [
            [2620006, 'call', 1, 'callEnded'],
            [RADIO, 'alarm', 1, 'radio'],
            [RADIO, 'alarm', 2, 'cleared'],
        ];
        expect(app.summary()).toEqual(expected);

        await app.reconnect({ log: recorded.map(({ frame }) => frame).filter(({ type }) => type === 'log') });
        expect(app.summary()).toEqual(expected);
        expect(app.notified.map(({ issi }) => issi)).toEqual([RADIO, RADIO, 2620006]);
    });

    it('gives one active incident from a snapshot taken between two repeats', async () => {
        const app = await openScripted();
        await app.reconnect(MIDDLE_SNAPSHOT);
        expect(app.summary()).toEqual([[RADIO, 'alarm', 2, undefined]]);
        expect(Date.now() - app.attention()[0].at).toBe(5426);
    });

    it('is what the stand-in logs', async () => {
        const app = await openWatch('flowstation');
        await app.raise(RADIO);
        await app.end(RADIO, 'timeout');
        await app.raise(RADIO);
        app.simulator.calls.start({ caller: 2620006, talkgroup: 9, priority: 15 });

        const setUp = inboundFrames.map(({ frame }) => frame).filter(({ msg }) => msg?.startsWith('CMCE: EMERGENCY'));
        const linesOf = (log) =>
            log.filter(({ msg }) => msg.includes('EMERGENCY')).map(({ level, msg }) => [level, msg]);
        expect(linesOf(app.standIn.audience.snapshot().log)).toEqual(linesOf([...MIDDLE_SNAPSHOT.log, ...setUp]));
    });
});

describe('FlowStation’s emergency lines', () => {
    it('count when they come after their frames', async () => {
        const app = await openScripted();
        const log = [entered('12:00:00.000'), cleared('12:00:00.001', 'operator clear (all)')];
        await app.hear(ADDED, log[0], REMOVED, log[1]);
        await app.reconnect({ log });
        expect(app.summary()).toEqual([[RADIO, 'alarm', 1, 'cleared']]);
    });

    it('show up a frame that is older than the snapshot', async () => {
        const app = await openScripted();
        const log = [entered('11:59:59.000'), cleared('11:59:59.900', 'operator clear')];
        await app.reconnect({ log });
        await app.hear(log[0], ADDED, log[1], REMOVED);
        expect(app.summary()).toEqual([[RADIO, 'alarm', 1, 'cleared']]);
    });

    it('recover one whose start has left the log, unless it is known', async () => {
        const app = await openScripted();
        await app.reconnect({ log: [cleared('11:00:00.000', 'timeout')] });
        await app.hear(entered('12:00:00.000'), ADDED, cleared('12:00:00.001', 'timeout'), REMOVED);
        await app.reconnect({ log: [cleared('12:00:00.001', 'timeout')] });
        expect(app.attention().map(({ wasMissed }) => wasMissed)).toEqual([false, true]);
    });

    it('recover an alarm and a call from their summaries alone, once', async () => {
        const app = await openScripted();
        const log = [
            line('11:00:00.000', `EMERGENCY raised by ISSI ${RADIO} (dest 9)`),
            line('11:00:05.000', `EMERGENCY cleared for ISSI ${RADIO}`),
            line('11:30:00.000', 'EMERGENCY P2P call 7 started: 2620006 -> 2620001 (priority 15)'),
            line('11:30:40.000', 'P2P call 7 ended'),
        ];
        await app.reconnect({ log });
        await app.reconnect({ log });
        expect(app.attention()).toMatchObject([
            { issi: 2620006, call: { peer: 2620001 }, end: { at: Date.parse('2027-03-10T11:30:40Z') } },
            { issi: RADIO, at: Date.parse('2027-03-10T11:00:00Z') },
        ]);
    });

    it('are dated anew when a live line shows the station’s zone', async () => {
        const app = await openScripted();
        await app.reconnect({ log: [entered('06:00:00.000'), cleared('06:00:05.000', 'timeout')] });
        await app.hear(line('07:00:00.000', 'Any line'));
        expect(app.attention()).toMatchObject([{ at: Date.parse('2027-03-10T11:00:00Z') }]);
        expect(app.notified).toHaveLength(1);
    });

    it('cannot be forged by the text of a message', async () => {
        const app = await openScripted();
        await app.reconnect({ log: [line('11:00:00.000', `SDS: text\n${cleared('', 'timeout').msg}`)] });
        expect(app.attention()).toEqual([]);
    });

    it('are not needed to follow an emergency across a jump of the phone’s clock', async () => {
        const app = await openScripted();
        await app.hear(ADDED);
        jumpClock(3_600_000);
        await app.reconnect({ emergencies: [ADDED] });
        await app.hear(REMOVED);
        jumpClock(-7_200_000);
        await app.hear(ADDED);
        expect(app.summary()).toEqual([[RADIO, 'alarm', 2, undefined]]);
    });
});

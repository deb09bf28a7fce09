import { describe, expect, test } from 'vitest';
import { findAll } from '@/station/traffic/search';
import { exchangeNamed, inboundFrames } from '../../../../../dev/recordings';
import { json } from '../../../../../dev/stations/standIn';
import { pass, settled } from '../../../../../test/support/fakeClock';
import { openApp } from '../../../../../test/support/openApp';
import { openDriver } from '../../../../../test/support/openDriver';

describe('the recorded traffic', () => {
    const recordedLog = () => json(JSON.parse(exchangeNamed('sds-log: survives a restart').response.body));
    const HISTORY = [
        [2620001, 2620002, 'Meet at the mast at 14:00'],
        [2620003, 91, 'Net starts in 5 min'],
        [2620002, 9999, 'Copy that'],
        [2620002, 2620001, 'Gre aus Kln'],
        [2629001, 2620001, 'Hello from the network'],
        [9999, 2620001, 'Radio check'],
        [9999, 2620001, 'Gre'],
        [9999, 2620001, '@825B'],
        [9999, 91, 'To all'],
        [9999, 2620099, 'Anyone?'],
        [9999, 2620001, '0123456789'.repeat(25)],
    ];

    async function oldestFirst(app, name) {
        return [...(await settled(findAll([app.connection().traffic[name]])))].reverse();
    }

    async function expectHistory(app) {
        expect((await oldestFirst(app, 'texts')).map(({ from, to, text }) => [from, to, text])).toEqual(HISTORY);
        expect(await oldestFirst(app, 'reports')).toMatchObject([
            { from: 2620005, content: 'position', isUnread: false },
            { to: 2620002, content: 'data' },
        ]);
    }

    async function replay() {
        const app = await openApp('flowstation');
        const frames = inboundFrames.filter(({ conn, frame }) => conn === 2 && frame.type !== 'snapshot');
        for (const [index, { frame, t_ms }] of frames.entries()) {
            app.standIn.audience.send(frame);
            await pass((frames[index + 1]?.t_ms ?? t_ms) - t_ms);
        }
        return app;
    }

    async function reconnect({ connection }) {
        connection().driver.link.retryNow();
        await pass(300);
    }

    test('gives the same messages live, and after merging the station’s log', async () => {
        const app = await replay();
        await expectHistory(app);

        app.standIn.route('GET /api/sds-log', recordedLog);
        await reconnect(app);
        await expectHistory(app);
    });

    test('gives the same messages from the station’s log alone', async () => {
        const app = await openApp('flowstation');
        app.standIn.route('GET /api/sds-log', recordedLog);
        await reconnect(app);
        await expectHistory(app);
    });

    test('gives one heard for a call that rang while another began', async () => {
        const app = await openApp('flowstation');
        const ringing = { issi: 2620001, activity: 'call_individual', dest: 2620002 };
        const last_heard = [
            { ts: '13:00:06', ...ringing },
            { ts: '13:00:03', issi: 2620003, activity: 'call_group', dest: 91 },
            { ts: '13:00:00', ...ringing },
        ];
        app.standIn.audience.addToSnapshot(() => ({ last_heard }));
        await reconnect(app);
        expect(await oldestFirst(app, 'heard')).toMatchObject([{ issi: 2620001 }, { issi: 2620003 }]);
    });

    test('gives one heard per transmission, which a later snapshot does not repeat', async () => {
        const app = await replay();
        const { last_heard } = inboundFrames.find(({ conn }) => conn === 3).frame;
        app.standIn.audience.addToSnapshot(() => ({ last_heard }));
        await reconnect(app);

        expect((await oldestFirst(app, 'heard')).map(({ issi, activity, to }) => [issi, activity, to])).toEqual([
            [2620001, 'sds', 2620002],
            [2620003, 'sds', 91],
            [2620002, 'sds', 2620001],
            [2620005, 'sds', 2620001],
            [2620001, 'groupCall', 91],
            [2620003, 'groupCall', 91],
            [2620007, 'individualCall', 2620009],
            [2620001, 'individualCall', 2620002],
            [2620002, 'individualCall', 2620001],
            [2620006, 'groupCall', 9],
            [2629001, 'groupCall', 262],
        ]);
    });
});

describe('the Bost fork', () => {
    const entry = { direction: 'tx', source_issi: 9999, dest_issi: 2620001, is_group: false, protocol_id: 130 };
    const beacon = { ...entry, direction: 'rx', source_issi: 2620005, protocol_id: 10 };

    test('settles the message that a delivery report names', async () => {
        const { standIn, seen } = await openDriver('flowstation');
        const report = { type: 'sds_report', radio_issi: 2620001, console_issi: 9999 };
        standIn.audience.send({ type: 'sds_log', ...entry, text: 'first', message_ref: 7 });
        standIn.audience.send({ type: 'sds_log', ...entry, text: 'second', message_ref: 8 });
        standIn.audience.send({ ...report, message_ref: 7, delivered: true });
        standIn.audience.send({ ...report, message_ref: 8, delivered: false });
        await pass();

        expect(seen('message').slice(2)).toMatchObject([
            { message: { text: 'first', status: 'delivered' } },
            { message: { text: 'second', status: 'failed' } },
        ]);
    });

    test('confirms a text whose echo keeps its accents', async () => {
        const { driver, standIn, seen } = await openDriver('flowstation');
        standIn.command('sds', ({ message }) => standIn.audience.send({ type: 'sds_log', ...entry, text: message }));
        await settled(driver.messages.send(2620001, 'Gerät'));
        expect(seen('message')).toMatchObject([{ message: { text: 'Gerät' } }]);
    });

    test('gives positions live, and the latest position and deliveries from its log', async () => {
        const { driver, standIn, seen } = await openDriver('flowstation');
        const at = Date.now() - 60_000;
        const stamp = (time) => standIn.journal.localTime(time).slice(0, 19);
        standIn.route('GET /api/sds-log', () =>
            json([
                { ...entry, ts: stamp(at), text: 'Radio check', delivered: true },
                { ...beacon, ts: stamp(at), text: 'LIP position: 40.416800, -3.703800' },
                { ...beacon, ts: stamp(at - 60_000), text: 'LIP position: 41.000000, -3.000000' },
            ]),
        );
        standIn.journal.write('INFO', 'SDS: U-SDS-DATA from ISSI 2620009');
        standIn.audience.send({ type: 'sds_log', ...beacon, source_issi: 2620009, text: 'LIP position: -1.5, 120.25' });
        const { messages } = await settled(driver.messages.page());

        expect(messages).toMatchObject([{ status: 'delivered' }, { content: 'position', text: '' }, {}]);
        expect(seen('radio.position')).toMatchObject([
            { issi: 2620009, position: { lat: -1.5, lon: 120.25 } },
            { issi: 2620005, position: { lat: 40.4168, lon: -3.7038, at } },
        ]);
    });
});

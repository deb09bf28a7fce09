import { describe, expect, test } from 'vitest';
import { pass, settled } from '../support/fakeClock';
import { openDriver, prepareDriver } from '../support/openDriver';
import { ALL_KINDS } from '../support/standIns';

describe.each(ALL_KINDS)('%s driver', (kind) => {
    test('announces a sent message once, as it was typed', async () => {
        const { driver, seen } = await openDriver(kind);
        await settled(driver.messages.send(2620001, 'Gerät'));
        await pass(60_000);

        expect(seen('message')).toMatchObject([
            { message: { from: 9999, to: 2620001, direction: 'out', content: 'text', text: 'Gerät', status: 'sent' } },
        ]);
    });

    test('fails the message that the station gave up on, and no other', async () => {
        const { driver, simulator, seen } = await openDriver(kind);
        await settled(driver.messages.send(2620001, 'before the call'));
        await pass(2000);
        const call = simulator.calls.start({ caller: 2620001, peer: 2620002 });
        await settled(driver.messages.send(2620001, 'during the call'));
        await pass(9000);
        await settled(driver.messages.send(2620001, 'near its end'));
        await pass(2000);
        simulator.calls.end(call);
        await pass(20_000);

        const failed = seen('message').filter(({ message }) => message.status === 'failed');
        expect(failed).toMatchObject([{ message: { id: seen('message')[1].message.id, text: 'during the call' } }]);
        const { messages } = await settled(driver.messages.page());
        expect(messages.map(({ status }) => status)).toEqual(['sent', 'failed', 'sent']);
    });

    test('tells texts from reports, and logs each under its live fingerprint', async () => {
        const { driver, simulator, seen } = await openDriver(kind);
        simulator.traffic.transmit({ from: 2620002, to: 91, toGroup: true, text: 'Net in 5' });
        simulator.traffic.transmit({ from: 2620003, position: { lat: 50.2, lon: 8.4 } });
        simulator.traffic.transmit({ from: 2620004, content: 'deliveryReport' });
        const logged = [...(await settled(driver.messages.page())).messages].reverse();

        expect(logged).toMatchObject([
            { content: 'text', text: 'Net in 5', to: 91, toGroup: true, direction: 'in', status: null, at: Date.now() },
            { content: 'position', text: '' },
            { content: 'deliveryReport', text: '' },
        ]);
        expect(logged.map((message) => message.fingerprint)).toEqual(
            seen('message').map(({ message }) => message.fingerprint),
        );
    });

    test('reports one heard per transmission, and again with its duration', async () => {
        const { simulator, seen } = await openDriver(kind);
        const call = simulator.calls.start({ caller: 2620001, talkgroup: 91 });
        await pass(4000);
        simulator.calls.passFloor(call, 2620002);
        await pass(3000);
        simulator.calls.passFloor(call, 2620002);
        await pass(2000);
        simulator.calls.end(call);
        await pass();

        const latest = new Map(seen('heard').map(({ heard }) => [heard.id, heard]));
        expect([...latest.values()]).toMatchObject([
            { issi: 2620001, activity: 'groupCall', to: 91, toGroup: true, durationS: 4 },
            { issi: 2620002, durationS: 3 },
            { issi: 2620002, durationS: 2 },
        ]);
    });

    test('brings what was heard and logged before it connected', async () => {
        const { driver, simulator, seen } = prepareDriver(kind);
        const at = Date.now();
        simulator.calls.start({ caller: 2620001, peer: 2620002 });
        simulator.log('warn', 'PHY', 'late burst');
        await pass(90_000);
        driver.link.open();
        await pass();

        const [{ heard, lines }] = seen('backlog');
        expect(heard).toMatchObject([{ issi: 2620001, activity: 'individualCall', to: 2620002, at }]);
        expect(lines).toContainEqual(expect.objectContaining({ level: 'warn', source: 'PHY', text: 'late burst', at }));
    });

    test('adds, lists and cancels broadcasts', async () => {
        const { driver } = await openDriver(kind);
        const order = driver.capabilities.broadcasts === 'queue' ? { talkgroup: 91 } : { repeats: 3 };
        const waiting = async () =>
            (await settled(driver.broadcasts.list())).filter(({ state }) => state !== 'cancelled');
        await settled(driver.broadcasts.add({ text: 'Net at eight', ...order }));
        await settled(driver.broadcasts.add({ text: 'Grüße', ...order }));
        const [, second] = await waiting();
        expect(second).toMatchObject({ text: 'Grüße', state: 'pending' });

        await settled(driver.broadcasts.cancel(second.id));
        expect(await waiting()).toMatchObject([{ text: 'Net at eight' }]);
    });
});

describe.each(['token', 'demo'])('%s driver', (kind) => {
    test('sends a broadcast once, after which it cannot be cancelled', async () => {
        const { driver } = await openDriver(kind);
        await settled(driver.broadcasts.add({ text: 'Net at eight', talkgroup: 91 }));
        await pass(30_000);
        const [sent] = await settled(driver.broadcasts.list());

        expect(sent).toMatchObject({ state: 'done', talkgroup: 91, repeats: null });
        await expect(settled(driver.broadcasts.cancel(sent.id))).rejects.toMatchObject({ fault: 'refused' });
    });

    test('passes on a reported position', async () => {
        const { simulator, seen } = await openDriver(kind);
        simulator.traffic.transmit({ from: 2620003, position: { lat: 50.2, lon: -8.4 } });
        await pass();
        expect(seen('radio.position')).toMatchObject([{ issi: 2620003, position: { lat: 50.2, lon: -8.4 } }]);
    });
});

test('a carousel counts its repeats, and drops an entry after the last', async () => {
    const { driver } = await openDriver('flowstation');
    await settled(driver.broadcasts.add({ text: 'Net at eight', repeats: 2 }));
    expect(await settled(driver.broadcasts.list())).toMatchObject([
        { talkgroup: null, repeats: { sent: 1, total: 2 } },
    ]);

    await pass(100_000);
    expect(await settled(driver.broadcasts.list())).toEqual([]);
});

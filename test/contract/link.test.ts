import { describe, expect, it, vi } from 'vitest';
import { html, plain, redirect } from '../../dev/stations/standIn';
import { pass, settled } from '../support/fakeClock';
import { openDriver, prepareDriver } from '../support/openDriver';
import { NETWORK_KINDS } from '../support/standIns';

function lose(network, ...legs) {
    const { carry } = network.conditions;
    network.conditions.carry = (leg, deliver) => legs.includes(leg) || carry(leg, deliver);
}

describe.each(NETWORK_KINDS)('the link to a %s station', (kind) => {
    it('backs off by 1, 2, 4, 8 s up to 30 s, and starts over once it was back', async () => {
        const { simulator, link } = await openDriver(kind);
        const waits = [];
        simulator.power.halt();
        await pass();
        for (let attempt = 0; attempt < 7; attempt++) {
            waits.push(link().retryAt - Date.now());
            await pass(waits.at(-1));
        }
        expect(waits).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);

        simulator.power.boot();
        await pass(30_000);
        simulator.power.halt();
        await pass();
        expect(link().retryAt - Date.now()).toBe(1000);
    });

    it.each(['retryNow', 'open'])('cuts the wait short on %s', async (call) => {
        const { driver, simulator, link } = await openDriver(kind);
        simulator.power.restart(70_000);
        await pass(70_000);
        driver.link[call]();
        await pass();
        expect(link().phase).toBe('online');
    });

    it('stays online while a healthy station has nothing to report', async () => {
        const { link, seen } = await openDriver(kind);
        await pass(600_000);
        expect(link().phase).toBe('online');
        expect(seen('snapshot')).toHaveLength(1);
    });

    it.each([
        ['half-open', ({ network }) => lose(network, 'up', 'down', 'close', 'request')],
        ['silenced', ({ standIn }) => standIn.audience.silence()],
    ])('goes offline within 10 s when %s, even if the clock jumps back', async (_name, breakIt) => {
        const opened = await openDriver(kind);
        const heardAt = Date.now();
        breakIt(opened);
        vi.setSystemTime(heardAt - 3_600_000);
        await pass(8500);
        expect(opened.link()).toMatchObject({ phase: 'offline', lastUpdateAt: heardAt, problem: { fault: 'silent' } });
    });

    it('is not taken for live after the phone slept through its silence', async () => {
        const { driver, standIn, link, seen } = await openDriver(kind);
        const heardAt = Date.now();
        standIn.audience.silence();
        vi.setSystemTime(heardAt + 3_600_000);
        driver.link.open();
        expect(link()).toMatchObject({ phase: 'connecting', lastUpdateAt: heardAt });
        await pass();
        expect([link().phase, seen('snapshot').length]).toEqual(['online', 2]);
    });

    it('comes up on a network where each step takes 3 s', async () => {
        const { driver, network, link } = prepareDriver(kind);
        network.conditions.carry = (leg, deliver) => setTimeout(deliver, ['request', 'up'].includes(leg) ? 0 : 3000);
        driver.link.open();
        await pass(30_000);
        expect(link().phase).toBe('online');
    });

    it('names an upgrade that never answers', async () => {
        const { driver, network, link } = prepareDriver(kind);
        lose(network, 'upgrade');
        driver.link.open();
        await pass(8500);
        expect(link()).toMatchObject({ phase: 'offline', problem: { fault: 'feedBlocked' } });
    });

    it('gives up a command after 10 s and never sends it again', async () => {
        const { driver, network } = await openDriver(kind);
        const { carry } = network.conditions;
        const isKick = (leg, socket) => leg === 'request' || (leg === 'up' && socket.sent.at(-1).includes('kick'));
        network.conditions.carry = (leg, deliver, socket) => isKick(leg, socket) || carry(leg, deliver);
        const sentAt = Date.now();

        await expect(settled(driver.radios.kick(2620001))).rejects.toMatchObject({ fault: 'noAnswer' });
        expect(Date.now() - sentAt).toBe(10_000);
        await pass(60_000);
        const sent = [...network.requests.map(({ path }) => path), ...network.sockets.flatMap((socket) => socket.sent)];
        expect(sent.filter((text) => text.includes('kick'))).toHaveLength(1);
    });

    it('drops malformed and unknown frames and goes on', async () => {
        const { standIn, simulator, link, seen } = await openDriver(kind);
        const frames = [
            '{',
            'null',
            '[]',
            '7',
            '{"type":"constructor"}',
            '{"type":"snapshot"}',
            '{"type":"novel","data":1}',
        ];
        frames.forEach(standIn.audience.sendText);
        simulator.emergencies.raise(2620004);
        await pass();

        expect(link().phase).toBe('online');
        expect(seen('snapshot')).toHaveLength(1);
        expect(seen('emergency')).toHaveLength(1);
    });

    it('refuses a frame over the limit, by name', async () => {
        const { standIn, link } = await openDriver(kind);
        standIn.audience.sendText('x'.repeat(4_000_001));
        await pass();
        expect(link()).toMatchObject({ phase: 'offline', problem: { fault: 'tooLarge' } });
    });

    it('refuses the 10,001st radio, by name', async () => {
        const { simulator, link, seen } = await openDriver(kind);
        for (let issi = 1; issi <= 10_000; issi++) simulator.radios.register(issi);
        await pass();
        expect(link()).toMatchObject({ phase: 'offline', problem: { fault: 'tooManyRadios' } });
        expect(seen('radio')).toHaveLength(10_000 - 12);
    });

    it.each([
        [
            'call',
            ({ emit, calls }, id) => emit({ type: 'call', call: { ...[...calls.active.values()][0], id: `${id}` } }),
        ],
        ['emergency', ({ emergencies }, issi) => emergencies.raise(issi)],
    ])('refuses the 1,001st %s', async (type, add) => {
        const { simulator, link, seen } = await openDriver(kind);
        simulator.calls.start({ caller: 2620001, talkgroup: 91 });
        for (let number = 100; number <= 1100; number++) add(simulator, number);
        await pass();
        expect(link()).toMatchObject({ phase: 'offline', problem: { fault: 'tooManyRadios' } });
        expect(new Set(seen(type).map((event) => event.call?.id ?? event.emergency.issi)).size).toBe(1000);
    });

    it.each([
        ['a captive portal', html('<h1>Hotel Wi-Fi</h1>'), 'notAStation'],
        ['a proxy with no station behind it', html('<h1>Bad Gateway</h1>', 502), 'gateway'],
        ['a redirect', redirect('https://elsewhere.test/?session=1'), 'redirected'],
        ['Basic sign-in', { status: 401, headers: { 'www-authenticate': 'Basic realm="x"' }, body: '' }, 'basicAuth'],
        ['another service', plain('pong'), 'badReply'],
    ])('reads %s as what it is', async (_name, reply, fault) => {
        const { driver, standIn, link, network } = prepareDriver(kind);
        standIn.answer = () => reply;
        driver.link.open();
        await pass();
        expect(link().problem.fault).toBe(fault);
        expect(network.requests).toHaveLength(1);
    });
});

describe('a token station', () => {
    it('is left alone once it rejects the token', async () => {
        const { standIn, simulator, network, link } = await openDriver('token');
        standIn.settings.token = 'changed';
        simulator.power.restart(500);
        await pass(600_000);
        expect(link()).toMatchObject({ phase: 'rejected', problem: { fault: 'tokenRejected' } });
        expect(network.requests).toHaveLength(2);
    });

    it('is understood when it sends the bare event of the specification', async () => {
        const { standIn, seen } = await openDriver('token');
        standIn.audience.sendText('{"type":"radio.update","data":{"issi":7,"rssi":-78,"tg":[91],"es":false,"new":1}}');
        await pass();
        expect(seen('radio')[0].radio).toMatchObject({ issi: 7, talkgroups: [91], energySaving: false });
        expect(seen('radio.signal')[0].signal).toMatchObject({ value: -78, unit: 'dBm' });
    });
});

import { omit } from 'es-toolkit';
import { expect, test } from 'vitest';
import { settled } from '../../../../test/support/fakeClock';
import { openDriver } from '../../../../test/support/openDriver';
import { exchangeNamed } from '../../../recordings';

test('answers the carousel’s recorded requests as the real station did', async () => {
    const { standIn } = await openDriver('flowstation', { login: null });
    const steps = ['fresh station', 'add', 'empty text', '126 two-byte letters', 'delete an unknown id', 'bad id'];
    for (const step of steps) {
        const { request, response } = exchangeNamed(`live-sds: ${step}`);
        expect(await standIn.answer(request), step).toMatchObject({ status: response.status, body: response.body });
    }

    const { request, response } = exchangeNamed('live-sds: two queued');
    expect(JSON.parse((await standIn.answer(request)).body)).toEqual(JSON.parse(response.body).slice(0, 1));
    await standIn.answer(exchangeNamed('live-sds: clear').request);
    expect((await standIn.answer(request)).body).toBe('[]');
});

test('logs messages as the real station did', async () => {
    const { driver, simulator, standIn } = await openDriver('flowstation', { login: null });
    simulator.traffic.transmit({ from: 2620003, to: 91, toGroup: true, text: 'Net starts in 5 min' });
    simulator.traffic.transmit({ from: 2620002, to: 2620001, text: 'Grüße aus Köln' });
    simulator.traffic.transmit({ from: 2620005, to: 2620001, position: { lat: 50.9, lon: 6.9 } });
    await settled(driver.messages.send(2620001, 'Grüße'));
    await expect(settled(driver.messages.send(2620001, 'x'.repeat(251)))).rejects.toMatchObject({
        detail: 'SDS: refusing oversized message 9999->2620001 (256 bytes wrapped, max 255)',
    });

    const { request, response } = exchangeNamed('sds-log: after traffic');
    const entries = JSON.parse((await standIn.answer(request)).body);
    const undated = (log) => log.map((entry) => omit(entry, ['ts']));
    expect(entries.map(({ ts }) => ts)).toEqual(Array(4).fill('2027-03-10 14:00:00'));
    expect(undated(JSON.parse(response.body))).toEqual(expect.arrayContaining(undated(entries)));
});

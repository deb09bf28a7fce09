import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { pass } from '../../../test/support/fakeClock';
import { openApp } from '../../../test/support/openApp';

test('a flood loses no reading or line, and is published five times a second', async () => {
    const { connection, simulator, standIn } = await openApp('flowstation', { radioCount: 500 });
    const { live, traffic } = connection();
    await pass(1000);
    const published = [live.signals, traffic.log].map((store) => {
        const listener = vi.fn();
        store.subscribe(listener);
        return listener;
    });

    for (const event of range(1000)) {
        standIn.audience.send({ type: 'ms_rssi', issi: 2620001 + (event % 500), rssi_dbfs: -event / 16 });
        simulator.log('info', 'MM', `${event}`);
        await pass(5);
    }

    const readings = range(500).map((radio) => live.signals.getState().latest(2620001 + radio).value);
    const lines = traffic.log.getState().lines.slice(0, 1000);
    expect(readings).toEqual(range(500, 1000).map((event) => -event / 16));
    expect(lines.map(({ text }) => Number(text))).toEqual(range(1000).reverse());
    expect(published.map((listener) => listener.mock.calls.length)).toEqual([25, 25]);
});

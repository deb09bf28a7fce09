import { inboundFrames } from '../../dev/recordings';
import { expect, test } from './fixtures';

test('the cursor reads a recorded frame, which a freeze holds', async ({ app, page, connect }) => {
    const { audience, simulator } = await connect('flowstation');
    const { frame } = inboundFrames.find((recorded) => recorded.frame.type === 'tx_visual');
    await app.button('RF Monitor').click();
    await expect(app.text('Waiting for RF data')).toBeVisible();
    audience.send(frame);
    await expect(app.text('Peak at 438.0215 MHz')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Freeze' }).check();

    simulator.instruments.streamRf(true);
    await expect(app.text(/Derived from EVM/)).toBeVisible();
    await expect(app.text('−19.6 dBFS')).toBeVisible();

    const plot = page.getByRole('img', { name: 'Spectrum from 437.7250 MHz to 438.3250 MHz' });
    const { width } = await plot.boundingBox();
    await plot.click({ position: { x: width / 4, y: 40 } });
    await expect(app.text(/Cursor at 437\.87\d\d MHz/)).toBeVisible();
});

test('empty and null readings draw as dashes', async ({ app, page, connect }) => {
    const { publish } = await connect('token');
    await app.button('RF Monitor').click();
    for (const name of ['Peak hold', 'Waterfall']) await page.getByRole('checkbox', { name }).check();
    publish('rf', { centerHz: 438e6, spanHz: 2e5, binsDbfs: [], iq: [], evmPct: 0, sdrState: 'down', sdrTempC: null });

    await expect(app.text('Not measured')).toBeVisible();
    await expect(app.text('Not reported')).toBeVisible();
    await expect(app.text(/^Down$/)).toBeVisible();
    expect(await page.getByRole('main').innerHTML()).not.toMatch(/NaN|Infinity|undefined/);
});

test('Health does not show an absent backhaul as good, and lists sensors on request', async ({
    app,
    page,
    connect,
}) => {
    const { simulator } = await connect('flowstation');
    simulator.status.change({ brew: 'notConfigured' });
    await app.button(/^Health/).click();

    await expect(page.getByRole('main')).toContainText(/Backhaul\s*not configured\s*Not set up/);
    await expect(page.getByRole('main')).toContainText(/Secondary carrier\s*Off/);
    await app.button('Show all sensors').click();
    await expect(app.text('3V3_SYS')).toBeVisible();
});

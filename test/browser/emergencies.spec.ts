import { expect, test } from './fixtures';

test('an emergency that timed out stays on the banner, offline too, until it is dismissed', async ({
    app,
    page,
    connect,
}) => {
    const { simulator } = await connect('flowstation');
    const banner = page.getByRole('alert');
    simulator.emergencies.raise(2620004);
    simulator.emergencies.end(2620004, 'timeout');
    await expect(banner).toContainText(/2620004.*Ended, unacknowledged/);

    simulator.power.halt();
    await app.open('/emergencies');
    await expect(app.text(/Offline — last update/)).toBeVisible();
    await banner.getByRole('button', { name: 'Dismiss' }).click();
    await expect(banner).toBeHidden();
    await app.field('Search emergencies').fill('262 0004');
    await expect(app.button(/2620004 Timed out/)).toBeVisible();
    await app.field('Search emergencies').pressSequentially('99');
    await expect(app.text('No past emergency matches')).toBeVisible();
    await expect(app.field('Search emergencies')).toHaveValue('262 000499');
});

test('a starred radio is listed in Settings, beside the alert switches', async ({ app, page, connect }) => {
    await connect('token');
    await app.open('/radios/2620004');
    await app.button('Watch this radio').click();
    await app.open('/settings');
    await app.toggle(/Incoming SDS/).click();
    await app.button('Test alert').click();
    await expect(app.text('Test alert sent')).toBeVisible();

    await page.reload();
    await expect(app.toggle(/Incoming SDS/)).toBeChecked();
    await app.button('Stop watching this radio').click();
    await expect(app.text('No radios starred')).toBeVisible();
});

import { expect, test } from './fixtures';

test('brightness is sent on release, and shutdown names its call and needs its word', async ({
    app,
    page,
    connect,
}) => {
    const { simulator } = await connect('flowstation');
    simulator.calls.start({ caller: 2620001, talkgroup: 91 });
    await app.open('/maintenance');

    await page.getByRole('slider', { name: 'Brightness' }).hover();
    await page.mouse.down();
    expect(simulator.maintenance.brightness).toBe(70);
    await page.mouse.up();
    await expect(app.text('50 %')).toBeVisible();
    expect(simulator.maintenance.brightness).toBe(50);

    await app.button('Shut down').click();
    await expect(app.text(/cannot be started again from the app[^]*1 active call: TG 91/)).toBeVisible();
    await expect(app.button('Shut down')).toBeDisabled();
    await app.field('Type SHUTDOWN to confirm').fill('shutdown');
    await app.button('Shut down').click();
    await expect(app.text(/Offline — last update/)).toBeVisible();
});

test('a refused carrier number stays in its form, and the switch survives leaving', async ({ app, connect }) => {
    await connect('flowstation');
    await app.open('/maintenance');
    await app.toggle('Secondary carrier').click();
    await app.field('Carrier number').fill('1700');
    await app.button('Continue').click();
    await app.button('Turn on').click();
    await expect(app.text(/do not cover/)).toBeVisible();
    await expect(app.field('Carrier number')).toHaveValue('1700');

    await app.field('Carrier number').fill('1522');
    await app.button('Continue').click();
    await app.button('Turn on').click();
    await expect(app.field('Carrier number')).toBeHidden();
    await app.open('/radios');
    await expect(app.text('The secondary carrier is on')).toBeVisible();
});

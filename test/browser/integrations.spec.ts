import { expect, SIZES, test } from './fixtures';

test('a first bot is tried, saved and given the station’s emergencies', async ({ app, page, connect }) => {
    await page.setViewportSize(SIZES.phone);
    const { simulator } = await connect('flowstation');
    await app.open('/integrations');
    await app.button(/Bot alerts.*Off/).click();

    await app.toggle('Enabled').click();
    await app.field('Bot token').fill(' 123456:made-up-token ');
    await app.button('Verify token').click();
    await expect(app.text('@example_fake_bot')).toBeVisible();
    await app.button('Find chats').click();
    await page.getByRole('checkbox', { name: /Station crew/ }).click();
    await app.button('Save').click();
    await app.button('Later').click();
    await expect(app.field('Bot token')).toHaveValue('');
    await expect(app.button('Save')).toBeHidden();

    await expect(app.text('drops them after 5 s')).toBeVisible();
    await app.button('Turn on').click();
    await app.button('Apply').click();
    await app.button('Later').click();
    await expect(app.text('once the station has restarted')).toBeVisible();
    expect(simulator.config.values()).toMatchObject({
        telegram_alerts: { enabled: true, bot_token: '123456:made-up-token', chat_ids: [-1002] },
        emergency: { telegram_alert: true },
    });

    await expect(app.text('Not in effect yet')).toBeVisible();
    simulator.power.restart(0);
    await expect(app.text(/^On$/)).toBeVisible();
    await expect(app.text('Not in effect yet')).toBeHidden();
});

test('a form keeps what was typed, and says when it was applied but not saved', async ({ app, page, connect }) => {
    await page.setViewportSize(SIZES.tablet);
    const { integrations } = (await connect('flowstation')).simulator;
    integrations.surroundings.canWriteConfig = false;
    await app.open('/integrations');
    await app.button(/Geo alarms/).click();

    await app.toggle('Enabled').click();
    await app.field('Latitude').fill('123');
    await app.button('Save').click();
    await expect(app.text('Correct the marked fields')).toBeVisible();
    await app.field('Latitude').fill('50,2317');
    await app.button(/Paging/).click();
    await app.button('Keep editing').click();
    await app.tab('Events').click();
    await app.button('Save').click();

    await expect(app.text('Applied, but not saved')).toBeVisible();
    await expect(app.button(/Geo alarms.*No positions/)).toBeVisible();
    expect(integrations.settings.inEffect('geoalarm').flowstation_lat).toBe(50.2317);
});

test('a hidden network is joined after a warning about the app’s own link', async ({ app, connect }) => {
    const { wifi } = (await connect('token')).simulator.integrations;
    wifi.inRange[0].ipAddress = '127.0.0.1';
    await app.open('/integrations/wifi');
    await app.button('Join a hidden network').click();
    await app.field('Network name').fill('ExampleHidden ');
    await app.field('Password').fill('long enough');
    await app.button('Join').click();

    await expect(app.text('so this cuts the app’s link')).toBeVisible();
    expect(wifi.read().joined.name).toBe('ExampleShack');
    await app.button('Join').click();
    await expect(app.text('198.51.100.74')).toBeVisible();
});

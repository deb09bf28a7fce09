import { editsOf } from '../support/configs';
import { expect, test } from './fixtures';
import { pickRestoreFile } from './pickRestoreFile';

test('an edit is checked, merged with one made elsewhere, applied and followed through a restart', async ({
    app,
    connect,
}) => {
    const { config } = (await connect('flowstation')).simulator;
    await app.open('/config');
    await app.field('Main carrier').fill('4000');
    await expect(app.text('Must be from 0 to 3999.')).toBeVisible();
    await app.field('Main carrier').fill('1530');
    await expect(app.text('433.2500 MHz')).toBeVisible();
    await app.field('Colour code').fill('9');

    await app.button('Apply').click();
    await expect(app.text('+ 438250000 Hz')).toBeVisible();
    config.patch(editsOf({ 'cell_info.colour_code': 5, 'net_info.mnc': 7 }));
    await app.button('Apply').click();
    await expect(app.text('cell_info.colour_code was also changed on the station')).toBeVisible();
    await expect(app.button('Apply')).toBeDisabled();
    await app.choice('Mine: 9').click();
    await app.button('Apply').click();
    await app.button('Restart').click();

    await expect
        .poll(config.running)
        .toMatchObject({ cell_info: { main_carrier: 1530, colour_code: 9 }, net_info: { mnc: 7 } });
    await expect(app.text('No changes')).toBeVisible();
});

test('a refused text is kept, and leaving it asks first', async ({ app, connect }) => {
    await connect('flowstation');
    await app.open('/config');
    await app.tab('Text').click();
    const text = app.field('Config text');
    const misspelt = (await text.inputValue()).replace('colour_code', 'color_code');
    await text.fill(misspelt);
    await app.button('Apply').click();
    await expect(app.text('cell_info.color_code')).toBeVisible();
    await app.button('Apply').click();
    await expect(app.text(/The station refused.*color_code/)).toBeVisible();

    await app.button('Cancel').click();
    await app.button('Back').click();
    await app.button('Keep editing').click();
    await expect(text).toHaveValue(misspelt);
});

test('a backup is restored to the same bytes, with a lost secret typed in', async ({ app, page, connect }) => {
    const { config } = (await connect('token')).simulator;
    const [before, { password }] = [config.text, config.values().brew];
    await app.open('/config');
    await app.button('Backup').click();
    await expect(app.text(/There are no secrets in it/)).toBeVisible();
    const download = page.waitForEvent('download');
    await app.button('Share or save').click();

    config.patch(editsOf({ brew: undefined, 'net_info.mnc': 7 }));
    await pickRestoreFile({ app, page }, await (await download).path());
    await app.field('brew.password').fill(password);
    await app.button('Restore').click();
    await app.button('Later').click();
    expect(config.text).toBe(before);

    await app.button('History').click();
    await app.button(/Before a restore/).click();
    await expect(app.text('+ 7')).toBeVisible();
});

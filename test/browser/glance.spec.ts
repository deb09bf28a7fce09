import { devices } from '@playwright/test';
import { expect, test } from './fixtures';

test('Keep watching is offered once, and its notification stops it', async ({ app, page, connect }) => {
    await connect('flowstation');
    await expect(app.text(/about 100 MB an hour/)).toBeVisible();
    await app.button('Keep watching').click();
    await expect(app.toggle('Keep watching')).toBeChecked();
    await expect(app.toggle('Only on Wi-Fi')).toBeChecked();

    await app.button('Home Screen').click();
    await expect(page.getByRole('region', { name: 'Widget' })).toContainText(/Hilltop.*12.*Radios.*As of/);
    await expect(page.getByRole('region', { name: 'Notification' })).toContainText(/Watching Hilltop.*Connected/);
    await app.button('Stop').click();
    await expect(app.toggle('Keep watching')).not.toBeChecked();

    await page.goto('/');
    await expect(app.button(/Radios online \d/)).toBeVisible();
    await expect(app.button('Keep watching')).toBeHidden();
});

test.describe(() => {
    test.use({ userAgent: devices['iPhone 15'].userAgent });

    test('an iPhone says when it is not watching, and whether the bot would cover for it', async ({ app, connect }) => {
        await connect('token');
        await app.button('See options').click();
        await expect(app.toggle('Keep the screen awake')).not.toBeChecked();
        await expect(app.text('Tetrode watches only while it is open')).toBeVisible();
        await expect(app.text(/covered by bot alerts/i)).toBeVisible();
        await expect(app.toggle('Keep watching')).toBeHidden();
    });
});

import { expect, test } from './fixtures';

test('Settings keeps the chosen theme, clears history and shows licences', async ({ app, page }) => {
    const heading = page.getByRole('heading', { level: 1 });
    await app.startDemo();
    await app.open('/settings');
    await app.choice('Dark').click();
    await expect(heading).toHaveCSS('color', 'rgb(255, 255, 255)');
    await page.reload();
    await expect(heading).toHaveCSS('color', 'rgb(255, 255, 255)');

    await app.button('Clear history').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Clear history' }).click();
    await expect(app.text('History cleared')).toBeVisible();

    await app.button('Open-source licences').click();
    await app.button(/toml-patch/).click();
    await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});

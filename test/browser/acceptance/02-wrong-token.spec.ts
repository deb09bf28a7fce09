import { STAND_IN_LOGIN } from '../../../dev/logins';
import { expect } from '../fixtures';
import { check } from './check';

check(2, 'a wrong token or login is named, and Save stays disabled', async ({ app, page, kind, startStation }) => {
    const { port } = await startStation(kind);
    await page.goto('/');
    await app.button('Add station').click();
    await app.fillAddress(port);
    await app.field('API token').fill('wrong');
    await app.button('Test').click();

    if (kind === 'flowstation') {
        await app.field('Username').fill(STAND_IN_LOGIN.username);
        await app.field('Password').fill('wrong');
        await app.button('Test').click();
    }
    await expect(app.text(kind === 'token' ? 'Token rejected' : 'Login rejected')).toBeInViewport();
    await expect(app.button('Save')).toBeDisabled();
});

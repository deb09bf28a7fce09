import { expect } from '../fixtures';
import { check } from './check';

check(8, 'a deleted profile leaves the list', async ({ app, connect }) => {
    await connect();
    await app.open('/config');
    await app.button('Profiles').click();
    await app.button('Save profile').click();
    await app.field('Name').fill('Field');
    await app.button('Save').click();
    await expect(app.button('Load Field')).toBeVisible();

    await app.button('Delete Field').click();
    await app.button('Delete').click();
    await expect(app.text('No profiles yet')).toBeVisible();
    await expect(app.text(/Field/)).toBeHidden();
});

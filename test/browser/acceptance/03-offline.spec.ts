import { expect } from '../fixtures';
import { check } from './check';

check(3, 'a stopped station shows as offline, and Kick is disabled', async ({ app, connect }) => {
    const { simulator } = await connect();
    await app.open('/radios/2620001');
    await expect(app.button('Kick')).toBeEnabled();

    simulator.power.halt();
    await expect(app.text(/^Offline — last update .*\d\d:\d\d$/)).toBeVisible({ timeout: 10_000 });
    await expect(app.button('Kick')).toBeDisabled();
    await expect(app.button('Send SDS')).toBeDisabled();
    await expect(app.button('Retry now')).toBeEnabled();
});

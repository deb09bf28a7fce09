import { expect } from '../fixtures';
import { check } from './check';

check(4, 'a kicked radio leaves the list once the station says so', async ({ app, connect }) => {
    const { simulator } = await connect();
    await app.button(/Radios online/).click();
    await app.button(/2620001/).click();
    await app.button('Kick').click();
    await expect(app.text(/may register again/)).toBeVisible();
    expect(simulator.radios.registered.has(2620001)).toBe(true);

    await app.button('Kick').click();
    await expect(app.button(/2620002/)).toBeVisible();
    await expect(app.button(/2620001/)).toBeHidden();
    expect(simulator.radios.registered.has(2620001)).toBe(false);
});

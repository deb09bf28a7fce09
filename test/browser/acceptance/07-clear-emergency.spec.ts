import { expect } from '../fixtures';
import { check } from './check';

check(7, 'a cleared emergency moves to the history and its banner goes', async ({ app, page, connect }) => {
    const { simulator } = await connect();
    const banner = page.getByRole('alert');
    simulator.emergencies.raise(2620004);
    await expect(banner).toContainText('2620004');

    await banner.getByRole('button').click();
    await app.button('Clear').click();
    await expect(app.text(/drops the alarm for every operator/)).toBeVisible();
    expect(simulator.emergencies.active.has(2620004)).toBe(true);

    await app.button('Clear').click();
    await expect(app.button(/2620004 Cleared/)).toBeVisible();
    await expect(banner).toBeHidden();
    expect(simulator.emergencies.active.size).toBe(0);
});

import { expect } from '../fixtures';
import { check } from './check';

check(11, 'a followed call has a Live Activity with a running timer until it ends', async ({ app, page, connect }) => {
    const { simulator } = await connect();
    const id = simulator.calls.start({ caller: 2620001, talkgroup: 91 });
    await app.open('/calls');
    await app.button('Follow').click();

    const activity = page.getByRole('region', { name: 'Live Activity' });
    await expect(activity).toContainText(/TG 91.*Speaker.*2620001/);
    const timer = activity.getByRole('timer');
    await expect(timer).not.toHaveText(await timer.innerText());
    await expect(timer).toHaveText(/^\d:\d\d$/);

    simulator.calls.end(id);
    await expect(activity).toBeHidden();
});

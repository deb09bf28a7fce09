import { expect } from '../fixtures';
import { check } from './check';

check(6, 'DGNA adds talkgroup 91 to a radio that lacks it', async ({ app, connect }) => {
    const { simulator } = await connect();
    await app.open('/radios/2620004');
    await app.button('Add talkgroup').click();
    await app.field('Talkgroup').fill('9');
    await app.button('Add').click();
    await expect(app.text('This radio already has talkgroup 9.')).toBeVisible();

    await app.choice(/^TG 91 /).click();
    await app.button('Add').click();
    await expect(app.button(/^TG 91 .*Confirmed by the radio/)).toBeVisible();
    expect(simulator.radios.find(2620004).talkgroups).toEqual([9, 91]);
});

import { expect } from '../fixtures';
import { check } from './check';

check(5, 'an SDS of 141 characters is blocked, and "test" is logged as sent', async ({ app, connect }) => {
    const { simulator } = await connect();
    await app.button(/Radios online/).click();
    await app.button(/2620001/).click();
    await app.button('Send SDS').click();
    await app.field('Message').fill('x'.repeat(141));
    await expect(app.text(/at most 140 characters/)).toBeVisible();
    await expect(app.button('Send')).toBeDisabled();

    await app.field('Message').fill('test');
    await app.button('Send').click();
    await expect(app.field('Message')).toBeHidden();
    await app.open('/messages');
    await expect(app.button(/To 2620001.* test Sent/)).toBeVisible();
    expect(simulator.traffic.page().messages).toMatchObject([{ to: 2620001, text: 'test' }]);
});

import { expect } from '../fixtures';
import { check } from './check';

check(10, 'the secondary carrier is turned off through the guided steps', async ({ app, page, connect }) => {
    const { simulator } = await connect({ configEdits: [{ path: ['cell_info', 'secondary_carrier'], value: 1522 }] });
    await app.open('/maintenance');
    await expect(app.toggle('Secondary carrier')).toBeChecked();
    await app.toggle('Secondary carrier').click();
    await app.button('Turn off').click();

    await expect(app.text('Wait for reconnect')).toBeVisible();
    await expect(page.getByRole('img', { name: 'done', exact: true })).toHaveCount(5);
    await expect(app.toggle('Secondary carrier')).not.toBeChecked();
    expect(simulator.status.current().carriers).toHaveLength(1);

    await app.open('/health');
    await expect(app.toggle('Secondary carrier')).toBeHidden();
    await expect(app.text(/Secondary carrier\s*Off/)).toBeVisible();
});

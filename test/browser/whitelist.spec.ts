import { expect, test } from './fixtures';

test('a pasted list kicks nobody until it is enforced, and a radio has its own switch', async ({ app, connect }) => {
    const { simulator } = await connect('flowstation');
    await app.open('/whitelist');
    await app.field('ISSI').fill('2620001; 16777216');
    await app.button('Add').click();
    await expect(app.text(/“16777216” is not an ISSI/)).toBeVisible();

    await app.field('ISSI').fill('2620001; 2620002');
    await app.button('Add').click();
    await expect(app.text('2 listed radios')).toBeVisible();
    await app.toggle('Enforce whitelist').click();
    await expect(app.text(/10 radios will be kicked: 2620003/)).toBeVisible();
    expect(simulator.radios.registered.size).toBe(12);
    await app.button('Enforce').click();
    await expect(app.toggle('Enforce whitelist')).toBeChecked();
    await expect(app.button(/Add all registered radios/)).toBeHidden();
    expect(simulator.radios.registered.size).toBe(2);

    await app.open('/radios/2620003');
    await app.toggle('Whitelisted').click();
    await expect(app.toggle('Whitelisted')).toBeChecked();
    expect(simulator.whitelist.current().entries).toEqual([2620001, 2620002, 2620003]);
});

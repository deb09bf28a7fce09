import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { expect, test } from './fixtures';

test('the System Log stays put while it is paused or scrolled', async ({ app, page, connect }) => {
    const { simulator } = await connect('flowstation');
    const write = (from, to) =>
        range(from, to).forEach((number) =>
            simulator.log('info', 'Test', `line ${number}.${number === 303 ? ' long'.repeat(30) : ''}`),
        );
    await app.open('/log');
    write(0, 100);
    await expect(app.text('line 99.')).toBeInViewport();

    await app.button('Pause').click();
    write(100, 105);
    await app.button('Paused · 5 new lines').click();
    await expect(app.text('line 104.')).toBeInViewport();

    await app.text('line 100.').hover();
    const touches = [{ identifier: 0, clientX: 100, clientY: 400 }];
    await app.text('line 100.').dispatchEvent('touchstart', { touches, changedTouches: touches });
    await page.mouse.wheel(0, 900);
    await expect(app.text('line 70.')).toBeInViewport();
    await expect(app.button('Back to the newest')).toBeVisible();
    write(105, 305);
    await expect(app.button('200 new lines')).toBeVisible();
    await expect(app.text('line 70.')).toBeInViewport();

    await app.button('200 new lines').click();
    await expect(app.text('line 304.')).toBeInViewport();
    // While it flows, it draws a screenful and no more, and squeezes no row.
    await expect.poll(() => page.getByText(/line \d+\./).count()).toBeLessThan(22);
    expect((await app.text('line 303.').boundingBox()).height).toBeGreaterThan(70);
});

test('an unread text is found, answered and exported', async ({ app, page, connect }) => {
    const { simulator } = await connect('flowstation');
    simulator.traffic.transmit({ from: 2620002, text: '=1+1 at the mast' });
    simulator.traffic.transmit({ from: 2620003, content: 'position' });
    await app.tab('Messages 1').click();
    await expect(app.button(/Position report/)).toBeVisible();
    await app.field('Search messages').fill('MAST');
    await expect(app.button(/Position report/)).toBeHidden();

    const download = page.waitForEvent('download');
    await app.button('Export as CSV').click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain("'=1+1 at the mast");

    await app.button(/at the mast/).click();
    await app.field('Message').fill('Gerät');
    await app.button('Back').click();
    await app.button(/at the mast/).click();
    await app.button('Send').click();
    await expect(app.field('Message')).toBeEmpty();
    await expect(app.text('Gerät')).toBeVisible();
    await app.button('Back').click();
    await expect(app.tab('Messages')).toBeVisible();
});

test('a broadcast on a carousel repeats a finite number of times, and can be cancelled', async ({ app, connect }) => {
    await connect('flowstation');
    await app.tab('Messages').click();
    await app.button('Broadcast Queue').click();
    await expect(app.text(/carousel/)).toBeVisible();
    await app.button('Add broadcast').click();
    await app.field('Message').fill('Net at eight');
    await app.button('Add').click();
    await expect(app.text('All radios · sent 1 of 3')).toBeVisible();

    await app.button('Cancel broadcast: Net at eight').click();
    await expect(app.text('No broadcasts queued')).toBeVisible();
});

test('a long conversation scrolls back to its first text', async ({ app, page, connect }) => {
    const { simulator } = await connect('flowstation');
    range(50).forEach((number) => simulator.traffic.transmit({ from: 2620001, text: `text ${number}.` }));
    await app.open('/messages/2620001');
    await expect(app.text('text 49.')).toBeInViewport();

    await expect(async () => {
        await page
            .getByText(/^text \d+\./)
            .filter({ visible: true })
            .last()
            .scrollIntoViewIfNeeded();
        await expect(app.text('text 0.')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
});

import { STAND_IN_TOKEN } from '../../dev/logins';
import { FRAMES_UNTIL_MIDDLE, MIDDLE_SNAPSHOT, playRecordings } from '../support/recordedStation';
import { expect, test } from './fixtures';

test('a recorded connection, replayed, shows what the station’s own snapshot showed', async ({
    app,
    page,
    startStation,
}) => {
    const station = await startStation('flowstation');
    const [greeting, ...frames] = FRAMES_UNTIL_MIDDLE.map(({ frame }) => frame);
    const send = playRecordings(station, greeting);
    station.simulator.timers.every(1000, () => send(frames.findLast(({ type }) => type === 'sys_health')));
    await app.addStation(station);
    frames.forEach(send);

    await expect(page.getByRole('alert')).toContainText(String(MIDDLE_SNAPSHOT.emergencies[0].issi));
    await page.setViewportSize({ width: 390, height: 1400 });
    await app.open('/radios');
    await expect(app.button(/^26200\d\d /)).toHaveCount(MIDDLE_SNAPSHOT.ms.length);
    for (const { issi, groups } of MIDDLE_SNAPSHOT.ms) {
        const talkgroups = groups.toSorted((a, b) => a - b).join('\\D* · ') || 'No talkgroups';
        await expect(app.button(new RegExp(`^${issi} `)).getByText(new RegExp(`^${talkgroups}\\D*$`))).toBeVisible();
    }

    await app.open('/calls');
    await expect(page.getByRole('timer')).toHaveCount(MIDDLE_SNAPSHOT.calls.length);
    await expect(app.text('TG 91')).toBeVisible();
    await expect(app.button(/^Speaker .*2620003/)).toBeVisible();
    await expect(app.button(/^Caller .*2620007/)).toBeVisible();
    await expect(app.text('2620009')).toBeVisible();
});

test('a station is added from a pasted URL, renamed offline, reopened on a link, and deleted', async ({
    app,
    page,
    startStation,
}) => {
    const { port, simulator } = await startStation('flowstation', { login: null });
    await page.goto('/stations/new');
    await app.field('Host').fill(` HTTP://127.0.0.1:${port}/login?x=1 `);
    await app.button('Test').click();
    await expect(app.text('This station has no password')).toBeVisible();
    await expect(app.text('Version v0.4.0')).toBeVisible();
    await expect(app.field('Port')).toHaveValue(String(port));
    await app.button('Save').click();
    await expect(app.button(/Radios online 12/)).toBeVisible();

    await page.goto('/radios/2620001');
    await expect(app.button('Kick')).toBeEnabled();
    simulator.power.halt();
    await app.button(/Switch station/).click();
    await app.button('Edit 127.0.0.1').click();
    await app.field('Port').fill('1');
    await expect(app.button('Save')).toBeDisabled();
    await app.field('Port').fill(String(port));
    await app.field('Name').fill('Valley');
    await app.button('Back').click();
    await app.button('Keep editing').click();
    await app.button('Save').click();
    await expect(app.button(/Radios online/)).toBeVisible();

    await app.button(/^Valley.*Switch station/).click();
    await app.button('Edit Valley').click();
    await app.button('Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(app.button('Try Demo Mode')).toBeVisible();
});

test('a rejected token leads to Edit Station, and a new one brings the station back', async ({ app, connect }) => {
    const station = await connect('token');
    station.settings.token = `${STAND_IN_TOKEN}-new`;
    station.simulator.power.restart(0);
    await expect(app.text('Token rejected')).toBeVisible();

    await app.button('Edit Station').click();
    await app.field('API token').fill(` Bearer ${station.settings.token} `);
    await app.button('Test').click();
    await app.button('Save').click();
    await expect(app.button(/Live\. Switch station/)).toBeVisible();
});

test('an unanswered command gives a toast, changes nothing and keeps what was typed', async ({
    app,
    page,
    connect,
}) => {
    const station = await connect('token');
    station.settings.stallMs = 11_000;
    await app.open('/radios/2620001');
    await app.button('Send SDS').click();
    await app.field('Message').fill('Radio check');
    await app.button('Send').click();

    await expect(page.getByRole('alert')).toContainText('did not answer in time');
    await expect(app.field('Message')).toHaveValue('Radio check');
});

test('radios are named, found by that name, and regrouped together', async ({ app, page, connect }) => {
    const { simulator } = await connect('flowstation');
    simulator.radios.regroupAnswers.set(2620008, 'refused');
    await app.open('/radios/2620008');
    await app.button(/^Name /).click();
    await app.field('Name').fill('Mast crew');
    await app.button('Save').click();
    await app.button('Back').click();

    await app.open('/radios');
    await app.field('Search radios').fill('mast');
    await expect(app.button(/^26200\d\d /)).toHaveText([/2620008 +Mast crew/]);
    await app.button('Select').click();
    await app.button('All').click();
    await app.field('Search radios').fill('0001');
    await page.getByRole('checkbox', { name: /2620001/ }).click();
    await app.button('Regroup').click();
    await app.choice(/^TG 91 /).click();
    await app.button('Assign').click();

    await expect(page.getByRole('listitem')).toHaveText([/Mast crew.*Refused by the radio/, /2620001.*already has it/]);
});

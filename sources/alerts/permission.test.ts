import { describe, expect, it } from 'vitest';
import { createFakeAlerts } from '../../test/fakes/alerts';
import { pass, settled } from '../../test/support/fakeClock';
import { launch } from '../../test/support/openApp';
import { openWatch } from '../../test/support/openWatch';

const unasked = (answer) => ({ alerts: createFakeAlerts({ permission: 'askable', answer }) });
const isOfferDue = ({ runtime }) => runtime.alerts.permission.isOfferDue.getState();

describe('the permission to notify', () => {
    it('is not brought up at launch or in the demo', async () => {
        const app = await launch(unasked());
        expect(isOfferDue(app)).toBe(false);
        await app.runtime.switchboard.openDemo();
        await pass();
        expect(isOfferDue(app)).toBe(false);
    });

    it('is offered once a station connects, and the system asks only when the operator agrees', async () => {
        const app = await openWatch('token', {}, unasked());
        expect([isOfferDue(app), app.phone.timesAsked]).toEqual([true, 0]);
        await app.runtime.alerts.permission.request();
        expect([isOfferDue(app), app.runtime.alerts.permission.getState()]).toEqual([false, 'granted']);
    });

    it('waits until an emergency is dealt with', async () => {
        const app = await openWatch('token', {}, unasked());
        await app.raise(2620004);
        expect(isOfferDue(app)).toBe(false);
        await settled(app.incidents().clear(app.attention()[0].id));
        expect(isOfferDue(app)).toBe(true);
    });

    it('is not offered again after "Not now"', async () => {
        const app = await openWatch('token', {}, unasked());
        app.runtime.alerts.permission.decline();
        await pass();
        const { network, storage, secrets } = app.services;
        expect(isOfferDue(await launch({ network, storage, secrets, ...unasked() }))).toBe(false);
    });

    it('leaves the banner after a refusal, and notices a change in the system settings', async () => {
        const app = await openWatch('token', {}, unasked('blocked'));
        const { permission } = app.runtime.alerts;
        await permission.request();
        await app.raise(2620004);
        expect([permission.getState(), app.attention().length]).toEqual(['blocked', 1]);

        await app.whileAway(() => (app.phone.permission = 'granted'));
        expect(permission.getState()).toBe('granted');
    });
});

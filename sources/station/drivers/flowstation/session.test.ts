import { describe, expect, it } from 'vitest';
import { STAND_IN_LOGIN } from '../../../../dev/logins';
import { pass, settled } from '../../../../test/support/fakeClock';
import { openDriver, prepareDriver } from '../../../../test/support/openDriver';

const loginsOn = (network) => network.requests.filter(({ path }) => path === '/api/login');

describe('the FlowStation login', () => {
    it('is made again, once, after a restart', async () => {
        const { simulator, network, link } = await openDriver('flowstation');
        simulator.power.restart(10_000);
        await pass(60_000);
        expect(link().phase).toBe('online');
        expect(loginsOn(network)).toHaveLength(2);
    });

    it('is made once for several requests that find the session gone', async () => {
        const { driver, standIn, network } = await openDriver('flowstation');
        standIn.gate.forgetSessions();
        await settled(Promise.all([2620001, 2620002].map(driver.callsigns.lookup)));
        expect(loginsOn(network)).toHaveLength(2);
    });

    it('is not tried again after a refusal until the operator asks', async () => {
        const { driver, standIn, network, link } = await openDriver('flowstation');
        standIn.gate.login = { ...STAND_IN_LOGIN, password: 'changed' };
        standIn.gate.forgetSessions();
        network.sockets[0].drop();

        for (let visit = 0; visit < 10; visit++) {
            await pass(60_000);
            driver.link.close();
            driver.link.open();
        }
        expect(link()).toMatchObject({ phase: 'rejected', problem: { fault: 'loginRejected' } });
        expect(standIn.gate.failures).toBe(1);

        standIn.gate.login = STAND_IN_LOGIN;
        driver.link.retryNow();
        await pass();
        expect(link().phase).toBe('online');
    });

    it('counts a refusal that arrives after the app has left the foreground', async () => {
        const { driver, standIn } = prepareDriver('flowstation', { login: { username: 'admin', password: 'other' } });
        for (let visit = 0; visit < 10; visit++) {
            driver.link.open();
            await pass(100);
            driver.link.close();
            await pass(5000);
        }
        expect(standIn.gate.failures).toBe(1);
    });

    it('never reaches the lockout when the refusals themselves get lost', async () => {
        const { driver, standIn, network } = prepareDriver('flowstation', {
            login: { username: 'admin', password: 'other' },
        });
        const { carry } = network.conditions;
        const isLoginReply = (leg) => leg === 'reply' && network.requests.at(-1).path === '/api/login';
        network.conditions.carry = (leg, deliver) => isLoginReply(leg) || carry(leg, deliver);

        driver.link.open();
        await pass(25 * 60_000);
        expect(standIn.gate.failures).toBe(4);
    });

    it('carries any password, whatever characters it holds', async () => {
        const login = { username: 'op erator', password: 'a"b\\c&d=e+f%ü ' };
        const { driver, access, link } = prepareDriver('flowstation', { login });
        access.credentials = { method: 'login', ...login };
        driver.link.open();
        await pass();
        expect(link().phase).toBe('online');
    });

    it('is never sent to a station that has no password', async () => {
        const { network, link } = await openDriver('flowstation', { login: null });
        expect(link().phase).toBe('online');
        expect(loginsOn(network)).toEqual([]);
    });
});

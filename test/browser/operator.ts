import { expect } from '@playwright/test';
import { STAND_IN_LOGIN, STAND_IN_TOKEN } from '../../dev/logins';

/** Finds controls as a person does: by role and name. Hidden screens and covered pages do not count. */
export function createOperator(page) {
    const byRole = (role) => (name) => page.getByRole(role, { name, exact: typeof name === 'string' });
    const button = byRole('button');
    const field = (name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
    const text = (content) => page.getByText(content).filter({ visible: true }).first();

    async function fillAddress(port, name = 'Hilltop') {
        await field('Name').fill(name);
        await field('Host').fill('127.0.0.1');
        await field('Port').fill(String(port));
    }

    async function addStation({ kind, port }, name?) {
        await page.goto('/stations/new');
        await fillAddress(port, name);
        if (kind === 'token') {
            await field('API token').fill(STAND_IN_TOKEN);
        } else {
            await button('Test').click();
            await field('Username').fill(STAND_IN_LOGIN.username);
            await field('Password').fill(STAND_IN_LOGIN.password);
        }
        await button('Test').click();
        await button('Save').click();
        await expect(button(/Radios online \d/)).toBeVisible();
    }

    async function startDemo() {
        await page.goto('/');
        await button('Try Demo Mode').click();
        await expect(button(/Radios online \d/)).toBeVisible();
    }

    /** Follows a link inside the running app, where `page.goto` would launch it again. */
    const open = (path) =>
        page.evaluate((target) => {
            history.pushState(null, '', target);
            dispatchEvent(new PopStateEvent('popstate'));
        }, path);

    return {
        button,
        tab: byRole('tab'),
        toggle: byRole('switch'),
        choice: byRole('radio'),
        field,
        text,
        open,
        fillAddress,
        addStation,
        startDemo,
    };
}

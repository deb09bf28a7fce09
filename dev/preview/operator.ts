import type { Locator, Page } from '@playwright/test';
import { STAND_IN_LOGIN, STAND_IN_TOKEN } from '../logins';

type Find = (name: string | RegExp) => Locator;

/** Uses the preview as a person does, by role and name. Hidden screens and covered pages do not count. */
export interface Operator {
    button: Find;
    tab: Find;
    toggle: Find;
    choice: Find;
    field: Find;
    text: Find;
    /** Follows a link inside the running app, where `page.goto` would launch it again. */
    open(path: string): Promise<void>;
    fillAddress(port: number, name?: string): Promise<void>;
    /** `open` is a station with no password. */
    addStation(station: { kind: 'token' | 'flowstation' | 'open'; port: number }, name?: string): Promise<void>;
    startDemo(): Promise<void>;
}

export function createOperator(page: Page): Operator {
    const byRole =
        (role: 'button' | 'tab' | 'switch' | 'radio'): Find =>
        (name) =>
            page.getByRole(role, { name, exact: typeof name === 'string' });
    const button = byRole('button');
    const field: Find = (name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
    const liveDashboard = (): Promise<void> => button(/Radios online \d/).waitFor();

    async function fillAddress(port: number, name = 'Hilltop'): Promise<void> {
        await field('Name').fill(name);
        await field('Host').fill('127.0.0.1');
        await field('Port').fill(String(port));
    }

    return {
        button,
        field,
        fillAddress,
        tab: byRole('tab'),
        toggle: byRole('switch'),
        choice: byRole('radio'),
        text: (content) => page.getByText(content).filter({ visible: true }).first(),
        open: (path) =>
            page.evaluate((target) => {
                history.pushState(null, '', target);
                dispatchEvent(new PopStateEvent('popstate'));
            }, path),
        async addStation({ kind, port }, name) {
            await page.goto('/stations/new');
            await fillAddress(port, name);
            if (kind === 'token') await field('API token').fill(STAND_IN_TOKEN);
            if (kind === 'flowstation') {
                await button('Test').click();
                await field('Username').fill(STAND_IN_LOGIN.username);
                await field('Password').fill(STAND_IN_LOGIN.password);
            }
            await button('Test').click();
            await button('Save').click();
            await liveDashboard();
        },
        async startDemo() {
            await page.goto('/');
            await button('Try Demo Mode').click();
            await liveDashboard();
        },
    };
}

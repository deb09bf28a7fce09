import { test as base, expect } from '@playwright/test';
import { serve } from '../../dev/stations/serve';
import { createStandIn } from '../support/standIns';
import { createOperator } from '../../dev/preview/operator';

export { NETWORK_KINDS } from '../support/standIns';
export { expect };

export const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

export const test = base.extend({
    /** Also fails the test if the page throws. */
    app: async ({ page }, provide) => {
        const errors = [];
        page.on('pageerror', (error) => errors.push(error.message));
        await provide(createOperator(page));
        expect(errors).toEqual([]);
    },

    /** Starts a stand-in of the test's own on a free loopback port. */
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    startStation: async ({}, provide) => {
        const started = [];
        await provide(async (kind, options) => {
            const standIn = createStandIn(kind, options);
            started.push(await serve(standIn));
            return Object.assign(standIn, { kind, ...started.at(-1) });
        });
        started.forEach((station) => station.close());
    },

    /** Starts a stand-in, adds it through the form, and leaves the app on its live Dashboard. */
    connect: async ({ app, startStation }, provide) => {
        await provide(async (kind, options) => {
            const station = await startStation(kind, options);
            await app.addStation(station);
            return station;
        });
    },
});

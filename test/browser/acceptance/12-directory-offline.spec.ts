import { DIRECTORY_OFFLINE_KEY } from '../../../dev/services/fakeDirectory';
import { expect } from '../fixtures';
import { check } from './check';

check(
    12,
    'with the directory offline, radios show bare and no error appears',
    async ({ app, page, kind, startStation }) => {
        const station = await startStation(kind);
        const lookUp =
            kind === 'flowstation' &&
            page.waitForResponse((reply) => reply.request().headers()['x-relay-order']?.includes('callsigns'));
        if (kind === 'flowstation') station.directory.online = false;
        else await page.addInitScript((key) => localStorage.setItem(key, 'true'), DIRECTORY_OFFLINE_KEY);

        await app.addStation(station);
        await lookUp;
        await app.open('/radios');

        await expect(app.button(/^2620001 91 /)).toBeVisible();
        await expect(page.getByRole('dialog').or(page.getByRole('alert'))).toHaveCount(0);
    },
);

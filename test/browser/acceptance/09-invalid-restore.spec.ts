import { expect } from '../fixtures';
import { pickRestoreFile } from '../pickRestoreFile';
import { check } from './check';

check(9, 'an invalid restore file is refused, and nothing is uploaded', async ({ app, page, kind, connect }) => {
    const station = await connect();
    const uploads = [];
    station.route(kind === 'token' ? 'PUT /config' : 'POST /api/config', ({ body }) => void uploads.push(body));

    await app.open('/config');
    await pickRestoreFile(
        { app, page },
        { name: 'notes.toml', mimeType: 'text/plain', buffer: Buffer.from('not a config') },
    );
    await expect(app.text('notes.toml cannot be restored')).toBeVisible();
    await expect(app.text(/does not parse.*Nothing was uploaded/)).toBeVisible();
    expect(uploads).toEqual([]);
});

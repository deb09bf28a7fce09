import { z } from 'zod';
import { parseJson } from '@/station/link/decoding';
import { compareVersions } from '@/station/model/maintenance';
import { json, plain } from '../../standIn';
import type { FlowServer } from '../flowServer';
import { serveDualCarrier } from './dualCarrier';

const STATUSES = { idle: 'idle', running: 'running', restarting: 'done_ok', nothingNew: 'done_ok', failed: 'done_err' };
/** Fewer than the route's 255, so that a client must scale. */
const PANEL_STEPS = 200;

function serveUpdates({ route, simulator: { maintenance, status } }: FlowServer): void {
    const { updates } = maintenance;
    route('GET /api/update/check', () => {
        const { version } = status.current();
        const latest = updates.latest && `v${updates.latest}`;
        return json({
            current: `v${version}-0f4faa98`,
            latest,
            update_available: compareVersions(version, latest).verdict === 'available',
            release_url: latest && `https://example.invalid/releases/${latest}`,
            check_failed: latest === null,
        });
    });
    route('GET /api/update/status', () => {
        const { state, log } = updates.progress();
        return json({ status: STATUSES[state], success: STATUSES[state] === 'done_ok', log });
    });
    route('POST /api/update', () => {
        if (updates.progress().state === 'running') return plain('Update already in progress', 409);
        updates.start();
        return plain('OK');
    });
}

function serveBrightness({ route, simulator: { maintenance } }: FlowServer): void {
    route('GET /api/system/brightness', () => {
        const percent = maintenance.brightness;
        if (percent === null) return json({ present: false, device: null, brightness: null, max_brightness: null });
        const brightness = Math.round((percent * PANEL_STEPS) / 100);
        return json({ present: true, device: '10-0045', brightness, max_brightness: PANEL_STEPS });
    });
    route('POST /api/system/brightness', ({ body }) => {
        const { data } = z.object({ value: z.int().min(0).max(255) }).safeParse(parseJson(body));
        if (!data) return plain('value must be 0-255', 400);
        if (maintenance.brightness === null) return json({ error: 'no backlight device on this host', ok: false });
        maintenance.setBrightness(Math.min(data.value / PANEL_STEPS, 1) * 100);
        return json({ ok: true });
    });
}

export function serveMaintenance(server: FlowServer): void {
    const { maintenance } = server.simulator;
    server.command('restart', () => maintenance.restart());
    server.command('shutdown', maintenance.shutDown);
    serveUpdates(server);
    serveBrightness(server);
    serveDualCarrier(server);
}

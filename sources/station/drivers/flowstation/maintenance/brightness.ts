import { z } from 'zod';
import { orNull } from '@/station/link/decoding';
import type { MaintenanceControl } from '@/station/model/maintenance';
import { hasFault, StationError } from '@/station/model/stationError';
import type { FlowWire } from '../frames';

const path = '/api/system/brightness';
/** The route takes no more, however many steps the panel has. */
const HIGHEST_VALUE = 255;

const backlight = z.object({ present: z.boolean(), brightness: orNull(z.int()), max_brightness: orNull(z.int()) });
const outcome = z.object({ ok: z.boolean(), error: orNull(z.string()) });

export function createBrightness({ api }: FlowWire): Pick<MaintenanceControl, 'readBrightness' | 'setBrightness'> {
    async function readPanel(): Promise<{ value: number | null; top: number }> {
        const { present, brightness, max_brightness } = await api.json(backlight, { path });
        return { value: present ? brightness : null, top: Math.min(max_brightness || HIGHEST_VALUE, HIGHEST_VALUE) };
    }

    return {
        async readBrightness() {
            try {
                const { value, top } = await readPanel();
                return value === null ? null : Math.round(Math.min(value / top, 1) * 100);
            } catch (error) {
                if (hasFault(error, 'unsupported')) return null;
                throw error;
            }
        },
        async setBrightness(percent) {
            const value = Math.round((percent * (await readPanel()).top) / 100);
            const { ok, error } = await api.json(outcome, { method: 'POST', path, json: { value } });
            if (!ok) throw new StationError('refused', error);
        },
    };
}

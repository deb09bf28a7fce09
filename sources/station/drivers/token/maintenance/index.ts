import { z } from 'zod';
import { orNull } from '@/station/link/decoding';
import type { HttpRequest } from '@/station/link/http';
import {
    carrierNumberSchema,
    compareVersions,
    UPDATE_STATES,
    type MaintenanceControl,
} from '@/station/model/maintenance';
import type { TokenWire } from '../frames';

const versions = z.object({ current: z.string(), latest: orNull(z.string()), installable: z.boolean().catch(false) });
const progress = z.object({ state: z.enum(UPDATE_STATES), log: z.string().catch('') });
const brightness = z.object({ percent: z.number().min(0).max(100).transform(Math.round).nullable() });
const carrier = z.object({ number: orNull(carrierNumberSchema), needsSampleRate: z.boolean().catch(false) });

export function createMaintenance({ api }: TokenWire): MaintenanceControl {
    const send = async (request: HttpRequest): Promise<void> => void (await api.text(request));
    return {
        abilities: () => ({ shutdown: 'powersOff', secondaryCarrier: true }),
        restart: () => send({ method: 'POST', path: '/restart' }),
        shutDown: () => send({ method: 'POST', path: '/shutdown' }),
        async checkForUpdate() {
            const { current, latest, installable } = await api.json(versions, { path: '/update/check' });
            return { ...compareVersions(current, latest), installable };
        },
        startUpdate: () => send({ method: 'POST', path: '/update' }),
        readUpdate: () => api.json(progress, { path: '/update' }),
        readBrightness: async () => (await api.json(brightness, { path: '/brightness' })).percent,
        setBrightness: (percent) => send({ method: 'PUT', path: '/brightness', json: { percent } }),
        readCarrierSetup: () => api.json(carrier, { path: '/carrier' }),
        switchCarrier: (order) => send({ method: 'PUT', path: '/carrier', json: order }),
    };
}

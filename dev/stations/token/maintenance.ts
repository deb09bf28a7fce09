import { z } from 'zod';
import { carrierNumberSchema } from '@/station/model/maintenance';
import { json } from '../standIn';
import { DONE, type TokenRequest, type TokenServer } from './tokenServer';

const brightness = z.object({ percent: z.int().min(0).max(100) });
const carrierOrder = z.object({
    enabled: z.boolean(),
    number: carrierNumberSchema.optional(),
    sampleRateHz: z.int().positive().optional(),
});

export function serveMaintenance({ route, simulator: { maintenance, status } }: TokenServer): void {
    const { updates } = maintenance;
    const command = (pattern: string, run: (request: TokenRequest) => void): void =>
        route(pattern, (request) => {
            run(request);
            return DONE;
        });

    command('POST /restart', () => maintenance.restart());
    command('POST /shutdown', maintenance.shutDown);

    route('GET /update/check', () =>
        json({ current: status.current().version, latest: updates.latest, installable: true }),
    );
    route('GET /update', () => json(updates.progress()));
    command('POST /update', updates.start);

    route('GET /brightness', () => json({ percent: maintenance.brightness }));
    command('PUT /brightness', ({ read }) => maintenance.setBrightness(read(brightness).percent));

    route('GET /carrier', () => json(maintenance.carrierSetup()));
    command('PUT /carrier', ({ read }) => maintenance.switchCarrier(read(carrierOrder)));
}

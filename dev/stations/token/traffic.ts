import { z } from 'zod';
import { identitySchema } from '@/station/model/identity';
import { DONE, type TokenServer } from './tokenServer';

export function serveTraffic({ route, simulator }: TokenServer): void {
    route('POST /sds', ({ read }) => {
        const { to, text } = read(z.object({ to: identitySchema, text: z.string().min(1) }));
        simulator.traffic.send(to, text);
        return DONE;
    });
}

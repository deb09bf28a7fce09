import { z } from 'zod';
import { ascendingSet } from '@/station/link/decoding';
import { identitySchema } from '@/station/model/identity';
import { json } from '../standIn';
import { DONE, type TokenServer } from './tokenServer';

const setting = z.object({ entries: z.array(identitySchema).transform(ascendingSet), enforced: z.boolean() });

export function serveWhitelist({ route, simulator: { whitelist } }: TokenServer): void {
    route('GET /whitelist', () => json(whitelist.current()));
    route('PUT /whitelist', ({ read }) => {
        whitelist.set(read(setting));
        return DONE;
    });
}

import { z } from 'zod';
import type { Whitelist, WhitelistControl } from '@/station/model/whitelist';
import { guardWhitelist } from '@/station/whitelist/control';
import { entriesSchema } from '@/station/whitelist/securityKeys';
import type { TokenWire } from '../frames';

const path = '/whitelist';
const reply = z.object({ entries: entriesSchema, enforced: z.boolean() });

export function createWhitelist({ api }: TokenWire): WhitelistControl {
    return guardWhitelist({
        async read(): Promise<{ whitelist: Whitelist }> {
            const setting = await api.json(reply, { path });
            return { whitelist: { ...setting, inForce: setting.enforced, switching: 'atOnce' } };
        },
        async write(setting) {
            await api.text({ method: 'PUT', path, json: setting });
            return 'saved';
        },
    });
}

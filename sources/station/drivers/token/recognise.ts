import { z } from 'zod';
import { parseJson } from '@/station/link/decoding';
import { createHttp } from '@/station/link/http';
import type { NetworkStationKind } from '@/station/model/driver';

export const API_ROOT = '/api/v1';

export const statusReply = z.object({ version: z.string(), schemaVersion: z.string() });

export const recognise: NetworkStationKind['recognise'] = async (address, network, signal) => {
    const reply = await createHttp(network, signal)(address, { path: `${API_ROOT}/status` });
    if (reply.status === 401) return /^bearer/i.test(reply.header('www-authenticate')) ? 'token' : null;
    return statusReply.safeParse(parseJson(reply.text)).success ? 'none' : null;
};

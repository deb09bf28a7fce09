import { z } from 'zod';
import { parseJson } from '@/station/link/decoding';
import { createHttp } from '@/station/link/http';
import type { NetworkStationKind } from '@/station/model/driver';

const openSystemReply = z.object({ stack_version: z.string(), config_path: z.string() });

export const recognise: NetworkStationKind['recognise'] = async (address, network, signal) => {
    const http = createHttp(network, signal);
    const system = await http(address, { path: '/api/system' });
    if (openSystemReply.safeParse(parseJson(system.text)).success) return 'none';
    if (system.status !== 401) return null;

    const loginPage = await http(address, { path: '/login' });
    return loginPage.text.includes('FlowStation') ? 'login' : null;
};

import { createHttp, isHtml } from '@/station/link/http';
import { createWire } from '@/station/link/wire';
import { originOf, type Access } from '@/station/model/access';
import type { DriverSetup } from '@/station/model/driver';
import { StationError } from '@/station/model/stationError';
import { tokenFrames, type TokenWire } from './frames';
import { API_ROOT, statusReply } from './recognise';

/** A smaller difference between the clocks is the snapshot's own travel time. */
const CLOCKS_AGREE_WITHIN_MS = 1000;

function bearerHeader({ credentials }: Access): Record<string, string> {
    return credentials.method === 'token' ? { Authorization: `Bearer ${credentials.token}` } : {};
}

/** Paths given to this wire's API are relative to the API root. */
export function openWire(setup: DriverSetup): TokenWire {
    const http = createHttp(setup.network, setup.lifetime);
    const wire = createWire(setup, {
        format: { schemas: tokenFrames, payloadField: 'data', bulkyType: 'rf' },
        ping: JSON.stringify({ type: 'ping', data: {} }),
        async send(request) {
            const access = setup.access();
            const headers = { ...request.headers, ...bearerHeader(access) };
            const reply = await http(access.address, { ...request, path: API_ROOT + request.path, headers });
            // A web page is another device at that address, and a rejection would end all further attempts.
            if (reply.status === 401) throw new StationError(isHtml(reply) ? 'notAStation' : 'tokenRejected');
            return reply;
        },
        async prepare(api) {
            await api.json(statusReply, { path: '/status' });
            const access = setup.access();
            return { url: `${originOf(access.address, 'ws')}${API_ROOT}/events`, headers: bearerHeader(access) };
        },
    });

    // Held against the monotonic clock, so that setting the phone's clock does not move the station's.
    let stationClockAtZero: number | null = null;
    wire.frames.on('snapshot', ({ now }) => {
        stationClockAtZero = now === null ? null : now - performance.now();
    });

    return {
        ...wire,
        toPhoneTime(stationTime) {
            const skew = stationClockAtZero === null ? 0 : Date.now() - (stationClockAtZero + performance.now());
            return Math.abs(skew) < CLOCKS_AGREE_WITHIN_MS ? stationTime : Math.round(stationTime + skew);
        },
    };
}

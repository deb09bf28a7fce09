import type { StationDriver } from '@/station/model/driver';
import { StationError } from '@/station/model/stationError';
import type { TokenWire } from '../frames';

export function createTraffic({ api }: TokenWire): Pick<StationDriver, 'messages' | 'broadcasts'> {
    const unsupported = (): Promise<never> => Promise.reject(new StationError('unsupported'));
    return {
        messages: {
            async send(to, text) {
                await api.text({ method: 'POST', path: '/sds', json: { to, text } });
            },
            page: unsupported,
        },
        broadcasts: { list: unsupported, add: unsupported, cancel: unsupported },
    };
}

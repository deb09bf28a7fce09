import type { StationDriver } from '@/station/model/driver';
import { StationError } from '@/station/model/stationError';
import type { FlowWire } from '../frames';
import { sendAndConfirm } from '../socketCommand';

const STATION_ISSI = 9999;

/** The station's log keeps only printable ASCII and tabs. */
function asLogged(text: string): string {
    return text.replace(/[^\t -~]/g, '').trim();
}

export function createTraffic(wire: FlowWire): Pick<StationDriver, 'messages' | 'broadcasts'> {
    const unsupported = (): Promise<never> => Promise.reject(new StationError('unsupported'));
    return {
        messages: {
            send: (to, text) =>
                sendAndConfirm(
                    wire,
                    { type: 'sds', dest_issi: to, message: text },
                    {
                        watch: ({ confirm }) =>
                            wire.frames.on('sds_log', (echo) => {
                                const isOurs = echo.source_issi === STATION_ISSI && echo.dest_issi === to;
                                if (isOurs && echo.direction === 'tx' && echo.text === asLogged(text)) confirm();
                            }),
                        refusalWarning: /^SDS: refusing oversized/,
                    },
                ),
            page: unsupported,
        },
        broadcasts: { list: unsupported, add: unsupported, cancel: unsupported },
    };
}

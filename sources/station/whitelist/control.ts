import type { Whitelist, WhitelistControl, WhitelistSetting, WhitelistWrite } from '@/station/model/whitelist';
import { createSerialQueue } from '@/storage/serialQueue';

interface WhitelistRoutes<Reading> {
    read(): Promise<Reading>;
    write(setting: WhitelistSetting, replacing: Reading): Promise<WhitelistWrite>;
}

/** Stations replace the whole list, so changes take turns and each starts from a fresh reading. */
export function guardWhitelist<Reading extends { whitelist: Whitelist }>(
    routes: WhitelistRoutes<Reading>,
): WhitelistControl {
    const inTurn = createSerialQueue();
    return {
        read: async () => (await inTurn(routes.read)).whitelist,
        change: (decide) =>
            inTurn(async () => {
                const reading = await routes.read();
                const setting = decide(reading.whitelist);
                return setting && routes.write(setting, reading);
            }),
    };
}

import type { StationCore } from '@/station/core';
import { remember, type CopyReason } from './history';
import { openShelf } from './shelf';

export interface ConfigLibrary {
    /** Puts the station's present config in the history. Await it before any write that touches the file. */
    keepCopy(reason: CopyReason): Promise<void>;
}

export function keepConfigs({ driver, records, newId }: StationCore): ConfigLibrary {
    const history = openShelf(records.folder('configHistory'), newId);
    return { keepCopy: async (reason) => remember(history, reason, await driver.config.read()) };
}

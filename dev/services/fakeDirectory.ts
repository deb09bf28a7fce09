import type { CallsignSource } from '@/station/model/callsign';
import { StationError } from '@/station/model/stationError';
import { directoryEntry } from '@/station/simulator/fleet';

/** While localStorage holds this key, the preview's directory is offline. */
export const DIRECTORY_OFFLINE_KEY = 'directory-offline';

export const fakeDirectory: CallsignSource = {
    async lookup(issi) {
        if (localStorage.getItem(DIRECTORY_OFFLINE_KEY) !== null) throw new StationError('unreachable');
        return directoryEntry(issi);
    },
};

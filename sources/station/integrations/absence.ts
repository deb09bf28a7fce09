import { hasFault } from '@/station/model/stationError';

/** A route that the station lacks is a missing capability, not an error. */
export function nullIfUnsupported(error: unknown): null {
    if (hasFault(error, 'unsupported')) return null;
    throw error;
}

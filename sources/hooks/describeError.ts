import { ConfigError } from '@/station/model/config';
import { StationError } from '@/station/model/stationError';
import { StorageError } from '@/storage/storageError';
import { words } from '@/text';
import { describeConfigFault } from './describeConfigFault';

/** What went wrong and what to do, in the operator's words. An unknown error's own text is never shown. */
export function describeError(error: unknown): string {
    if (error instanceof StationError) return words.faults.station[error.fault](error.detail);
    if (error instanceof ConfigError) return describeConfigFault(error.fault);
    if (error instanceof StorageError) return words.faults.storage[error.fault];
    return words.faults.unexpected;
}

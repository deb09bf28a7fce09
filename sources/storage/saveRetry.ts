import { debounce } from 'es-toolkit';
import { StorageError } from './storageError';

const RETRY_AFTER_MS = 30_000;

/** Gives the handler of a failed save, which saves again later: nothing tells the app when a full disk has room. */
export function createSaveRetry(save: () => void, lifetime: AbortSignal): (error: unknown) => void {
    const saveLater = debounce(save, RETRY_AFTER_MS, { signal: lifetime });
    return (error) => {
        if (!(error instanceof StorageError && error.fault === 'newer')) saveLater();
    };
}

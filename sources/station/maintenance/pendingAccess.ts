import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Keyring, StationCore } from '@/station/core';
import type { Access } from '@/station/model/access';
import { isRejection } from '@/station/model/stationError';
import type { Readable } from '@/storage/readable';

const TRY_AGAIN_MS = 10_000;
/** Failed logins add up to a lockout, and one whose answer was lost may have failed. */
const LOGINS_TO_RISK = 2;

/** A new login is not due on a station that may still run with the old one. */
async function dueAccess(keyring: Keyring, isRejected: () => boolean): Promise<Access | null> {
    const pending = await keyring.readPending();
    if (!pending) return null;

    const saved = keyring.current();
    const wasEditedSince = isEqual(pending, saved) || pending.address.host !== saved.address.host;
    if (wasEditedSince) await keyring.keepPending(null);
    return !wasEditedSince && (isRejected() || !isEqual(pending.address, saved.address)) ? pending : null;
}

/** Sends no login, so it can be repeated freely. */
async function requireStationAt(keyring: Keyring, { address }: Access): Promise<void> {
    await keyring.tryOut({ address, credentials: { method: 'none' } }).catch((error: unknown) => {
        if (!isRejection(error)) throw error;
    });
}

/** Moves to a pending port or login once the saved one fails. Gives whether one is being tried. */
export function adoptPendingAccess({ keyring, driver: { link }, lifetime }: StationCore): Readable<boolean> {
    const isTrying = createStore(() => false);
    const isRejected = (): boolean => link.status.getState().phase === 'rejected';
    let timer: ReturnType<typeof setTimeout> | undefined;
    let loginsRisked = 0;

    async function tryPending(): Promise<void> {
        const pending = keyring && (await dueAccess(keyring, isRejected));
        if (!pending) return;
        await requireStationAt(keyring, pending);
        loginsRisked += 1;
        try {
            await keyring.tryOut(pending);
        } catch (error) {
            if (isRejection(error)) return keyring.keepPending(null);
            throw error;
        }
        loginsRisked = 0;
        // The keyring uses it from here on, even if it cannot be saved.
        await keyring.adopt(pending).finally(link.retryNow);
    }

    async function attempt(): Promise<void> {
        if (isTrying.getState() || loginsRisked >= LOGINS_TO_RISK || lifetime.aborted) return;
        clearTimeout(timer);
        isTrying.setState(true);
        await tryPending().catch(() => {
            // A rejected link makes no more attempts of its own to go by.
            if (isRejected() && !lifetime.aborted) timer = setTimeout(attempt, TRY_AGAIN_MS);
        });
        isTrying.setState(false);
    }

    link.status.subscribe(({ phase, retryAt }) => (phase === 'rejected' || retryAt !== null) && void attempt());
    lifetime.addEventListener('abort', () => clearTimeout(timer));
    return isTrying;
}

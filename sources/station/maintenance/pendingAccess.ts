import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Keyring, StationCore } from '@/station/core';
import type { Link } from '@/station/model/link';
import { isRejection } from '@/station/model/stationError';
import type { Readable } from '@/storage/readable';

const TRY_AGAIN_MS = 10_000;

const isRejected = (link: Link): boolean => link.status.getState().phase === 'rejected';

/**
 * Failed logins add up to a lockout. So a new login is not tried on a station that may still run with the old one,
 * and one that the station turns down is forgotten.
 */
async function tryPending(keyring: Keyring, link: Link): Promise<void> {
    const pending = await keyring.readPending();
    if (!pending) return;

    const saved = keyring.current();
    const wasEditedSince = isEqual(pending, saved) || pending.address.host !== saved.address.host;
    if (wasEditedSince) return keyring.keepPending(null);
    if (isEqual(pending.address, saved.address) && !isRejected(link)) return;

    try {
        await keyring.tryOut(pending);
    } catch (error) {
        if (isRejection(error)) return keyring.keepPending(null);
        throw error;
    }
    // The keyring uses it from here on, even if it cannot be saved.
    await keyring.adopt(pending).finally(link.retryNow);
}

/** Moves to a pending port or login once the saved one fails. Gives whether one is being tried. */
export function adoptPendingAccess({ keyring, driver: { link }, lifetime }: StationCore): Readable<boolean> {
    const isTrying = createStore(() => false);
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function attempt(): Promise<void> {
        if (!keyring || isTrying.getState() || lifetime.aborted) return;
        clearTimeout(timer);
        isTrying.setState(true);
        await tryPending(keyring, link).catch(() => {
            // A rejected link makes no more attempts of its own to go by.
            if (isRejected(link) && !lifetime.aborted) timer = setTimeout(attempt, TRY_AGAIN_MS);
        });
        isTrying.setState(false);
    }

    link.status.subscribe(({ phase, retryAt }) => (phase === 'rejected' || retryAt !== null) && void attempt());
    lifetime.addEventListener('abort', () => clearTimeout(timer));
    return isTrying;
}

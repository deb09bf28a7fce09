import type { ConfigDocument } from '@/station/model/config';
import { withoutSecrets } from '../document/secrets';
import type { Shelf } from './shelf';

export const HISTORY_LENGTH = 20;

/** What was about to change the config when a copy was kept. It is the label of a history entry. */
export const COPY_REASONS = [
    'apply',
    'restore',
    'profile',
    'revert',
    'whitelist',
    'carrier',
    'integration',
    'update',
] as const;
export type CopyReason = (typeof COPY_REASONS)[number];

/** A copy that repeats the newest one replaces it, so that refused writes cannot push real history out. */
export async function remember(history: Shelf, reason: CopyReason, config: ConfigDocument): Promise<void> {
    await history.ready;
    const [newest] = history.entries.getState();
    const kept = newest && (await history.open(newest.id).catch(() => null));
    const repeated = kept?.text === withoutSecrets(config).text ? newest : undefined;
    await history.add(reason, config, (earlier) =>
        earlier.filter(({ id }) => id !== repeated?.id).slice(0, HISTORY_LENGTH - 1),
    );
}

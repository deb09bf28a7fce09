import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useRestartOffer } from '@/screens/maintenance/useRestartOffer';
import { planChange, type Plan, type Proposal } from '@/station/config/change/plan';
import type { StationConfig } from '@/station/model/config';
import { words } from '@/text';
import { ReviewSheet, type Outcome } from './ReviewSheet';

interface ReviewRequest {
    title: string;
    action: string;
    propose(present: StationConfig): Proposal | Promise<Proposal>;
    onSent?(sent: StationConfig): void;
}

export const CONFIG_QUERY = ['config'];

const labels = words.config.review;

/** Every whole config takes this way to the station: a fresh read, the differences, a confirmation, a restart offer. */
export function useReview(): (request: ReviewRequest) => Promise<void> {
    const { driver, queries } = useConnection();
    const dialogs = useDialogs();
    const offerRestart = useRestartOffer();

    return async ({ title, action, propose, onSent }) => {
        async function plan(): Promise<Plan> {
            const present = await driver.config.read();
            return planChange(driver.config, await propose(present), present);
        }

        function finish({ sent, needsRestart }: Outcome): void {
            queries.setQueryData(CONFIG_QUERY, sent);
            onSent?.(sent);
            // The whitelist, the carriers and the integrations are in the same file.
            void queries.invalidateQueries();
            if (needsRestart) void offerRestart(labels.restartReason);
            else dialogs.toast(labels.saved);
        }

        // The sheet can be dismissed while the config is on its way, and the outcome must still be told.
        let isOpen = true;
        const fail = (reason: string): void => (isOpen ? undefined : dialogs.toast(reason, 'danger'));
        const sheet = { firstPlan: await plan(), action, planAgain: plan, onSent: finish, onFailed: fail };
        void dialogs
            .sheet({ title, render: (close) => <ReviewSheet {...sheet} onClose={close} /> })
            .then(() => (isOpen = false));
    };
}

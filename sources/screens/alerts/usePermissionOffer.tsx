import { useEffect, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import type { Dialogs } from '@/dialogs';
import { describeError } from '@/hooks/describeError';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { words } from '@/text';

const labels = words.alerts.permission;

function Offer({ close }: { close(isAccepted?: boolean): void }): ReactNode {
    const isDue = useLive(useRuntime().alerts.permission.isOfferDue);
    useEffect(() => {
        if (!isDue) close();
    }, [isDue, close]);

    return (
        <Column gap="lg">
            <AppText ink="secondary">{labels.reason}</AppText>
            <Column gap="sm">
                <CapsuleButton label={labels.allow} onPress={() => close(true)} />
                <CapsuleButton look="plain" label={labels.notNow} onPress={close} />
            </Column>
        </Column>
    );
}

/** Gives the reason before the system asks. The sheet makes way for an emergency, and returns after it. */
export function usePermissionOffer(dialogs: Dialogs): void {
    const { permission } = useRuntime().alerts;
    const isDue = useLive(permission.isOfferDue);

    useEffect(() => {
        async function offer(): Promise<void> {
            const isAccepted = await dialogs.sheet<boolean>({
                title: labels.title,
                render: (close) => <Offer close={close} />,
            });
            if (isAccepted) await permission.request();
            else if (permission.isOfferDue.getState()) permission.decline();
        }
        if (isDue) offer().catch((error: unknown) => dialogs.toast(describeError(error), 'danger'));
    }, [isDue, dialogs, permission]);
}

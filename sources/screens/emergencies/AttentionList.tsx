import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLive } from '@/hooks/useLive';
import { words } from '@/text';
import { IncidentCard } from './IncidentCard';

const labels = words.emergencies;
const CARDS_AT_A_TIME = 10;

function AllCalm(): ReactNode {
    return (
        <PanelSection>
            {useIsOnline() ? (
                <PanelRow icon="checkmark" tone="good" title={labels.calm} subtitle={labels.calmBody} />
            ) : (
                <PanelRow icon="help" tone="neutral" title={labels.calmOffline} subtitle={labels.calmOfflineBody} />
            )}
        </PanelSection>
    );
}

export const AttentionList = memo(function AttentionList() {
    const { incidents } = useConnection();
    const dialogs = useDialogs();
    // Deferred, so that drawing a new card never holds up the banner.
    const attention = useDeferredValue(useLive(incidents.attention));
    const [shown, setShown] = useState(CARDS_AT_A_TIME);
    const endedIds = attention.filter(({ end }) => end).map(({ id }) => id);

    async function dismissAll(): Promise<void> {
        const { title, message } = labels.confirmDismissAll;
        const isSure = await dialogs.confirm({ title: title(endedIds.length), message, action: words.common.dismiss });
        if (isSure) incidents.dismiss(...endedIds);
    }

    if (attention.length === 0) return <AllCalm />;
    return (
        <Column gap="lg">
            {attention.slice(0, shown).map((incident) => (
                <IncidentCard key={incident.id} incident={incident} />
            ))}
            {attention.length > shown && (
                <CapsuleButton look="card" label={labels.showMore} onPress={() => setShown(shown + CARDS_AT_A_TIME)} />
            )}
            {endedIds.length > 1 && <CapsuleButton look="card" label={labels.dismissAll} onPress={dismissAll} />}
        </Column>
    );
});

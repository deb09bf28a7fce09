import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { CapsuleButton } from '@/components/CapsuleButton';
import { PageScroll } from '@/components/PageScroll';
import { PanelSection } from '@/components/PanelSection';
import { useDialogs } from '@/dialogs';
import { useCapabilities } from '@/hooks/useCapabilities';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStationQuery } from '@/hooks/useStationQuery';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { QueryView } from '@/screens/shared/QueryView';
import type { Broadcast } from '@/station/model/traffic';
import { words } from '@/text';
import { BroadcastForm } from './BroadcastForm';
import { BroadcastRow } from './BroadcastRow';

/** No station announces changes to its queue. */
const POLL_MS = 2000;
const labels = words.traffic.broadcasts;

function Queue({ broadcasts, onChanged }: { broadcasts: Broadcast[]; onChanged(): Promise<unknown> }): ReactNode {
    const howItWorks = labels.howItWorks[useCapabilities().broadcasts];
    const [waiting, finished] = partition(broadcasts, ({ state }) => state === 'pending' || state === 'sending');
    const toRow = (broadcast: Broadcast): ReactNode => (
        <BroadcastRow key={broadcast.id} broadcast={broadcast} onCancelled={onChanged} />
    );

    if (broadcasts.length === 0)
        return <BlankSlate icon="megaphone-outline" title={labels.emptyTitle} body={howItWorks} />;
    return (
        <>
            {waiting.length > 0 && (
                <PanelSection title={labels.waiting} footer={howItWorks}>
                    {waiting.map(toRow)}
                </PanelSection>
            )}
            {finished.length > 0 && (
                <PanelSection title={labels.finished}>{finished.reverse().map(toRow)}</PanelSection>
            )}
        </>
    );
}

export function BroadcastsScreen(): ReactNode {
    const dialogs = useDialogs();
    const isOnline = useIsOnline();
    const query = useStationQuery({ key: ['broadcasts'], read: (driver) => driver.broadcasts.list(), pollMs: POLL_MS });

    async function add(): Promise<void> {
        const render = (close: (wasAdded: boolean) => void): ReactNode => <BroadcastForm onAdded={() => close(true)} />;
        if (!(await dialogs.sheet({ title: labels.add, render }))) return;
        dialogs.toast(labels.added);
        await query.refetch();
    }

    return (
        <ScreenFrame
            actions={
                <CapsuleButton
                    small
                    icon="add"
                    label={words.common.add}
                    spokenLabel={labels.add}
                    disabled={!isOnline}
                    onPress={add}
                />
            }
        >
            <PageScroll>
                <QueryView query={query}>
                    {(broadcasts) => <Queue broadcasts={broadcasts} onChanged={query.refetch} />}
                </QueryView>
            </PageScroll>
        </ScreenFrame>
    );
}

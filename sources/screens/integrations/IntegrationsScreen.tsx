import { useState, type ReactNode } from 'react';
import { PageScroll } from '@/components/PageScroll';
import { PanelSection } from '@/components/PanelSection';
import { SplitPane } from '@/components/SplitPane';
import { usePaneLayout } from '@/components/usePaneLayout';
import { useDialogs } from '@/dialogs';
import { useGo } from '@/hooks/useGo';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { LiveValues } from '@/screens/shared/LiveValues';
import { words } from '@/text';
import { TopicPane } from './TopicPane';
import { TopicRow } from './TopicRow';
import type { Topic } from './topics';

const MESSAGING: Topic[] = ['bot', 'paging', 'geoalarm', 'weather', 'deskphone'];
const NETWORKS: Topic[] = ['sip', 'wifi'];
const labels = words.integrations;

export function IntegrationsScreen(): ReactNode {
    const go = useGo();
    const dialogs = useDialogs();
    const [opened, setOpened] = useState<Topic>('bot');
    const [hasEdits, setHasEdits] = useState(false);
    // Turning the tablet must not take away a form that is being edited.
    const isSplit = usePaneLayout().isRoomy || hasEdits;

    async function open(topic: Topic): Promise<void> {
        if (!isSplit) return go.to('Integration', { kind: topic });
        if (topic === opened) return;
        if (!hasEdits || (await dialogs.confirmDiscard())) setOpened(topic);
    }

    const rowFor = (topic: Topic): ReactNode => (
        <TopicRow key={topic} topic={topic} selected={isSplit && topic === opened} onPress={() => open(topic)} />
    );
    const list = (
        <PageScroll>
            <LiveValues>
                <PanelSection title={labels.messaging}>{MESSAGING.map(rowFor)}</PanelSection>
                <PanelSection title={labels.networks} footer={labels.footer}>
                    {NETWORKS.map(rowFor)}
                </PanelSection>
            </LiveValues>
        </PageScroll>
    );

    return (
        <ScreenFrame wide={isSplit}>
            <SplitPane list={list} detail={isSplit && <TopicPane topic={opened} onEdits={setHasEdits} />} />
        </ScreenFrame>
    );
}

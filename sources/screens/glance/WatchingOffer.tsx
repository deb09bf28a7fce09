import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column, Row } from '@/components/Flex';
import { GlyphDisc } from '@/components/GlyphDisc';
import { PanelSection } from '@/components/PanelSection';
import { useAction } from '@/hooks/useAction';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { words } from '@/text';

/** Shown from the first connection to a real station until it is answered. */
export function WatchingOffer(): ReactNode {
    const { preferences, watcher } = useRuntime().glance;
    const { live, isDemo } = useConnection();
    const go = useGo();
    const isAnswered = useLive(preferences, (choices) => choices.offerAnswered);
    const hasConnected = useLive(live.radios, (radios) => radios !== null);

    const decline = useAction(() => preferences.choose({ offerAnswered: true }));
    const accept = useAction(async () => {
        await preferences.choose({ offerAnswered: true, keepWatching: watcher !== null });
        go.to('Settings');
    });

    if (isAnswered || isDemo || !hasConnected) return null;
    const labels = watcher ? words.glance.watching.offer : words.glance.openOnly;
    return (
        <PanelSection padded>
            <Row gap="md" align="flex-start">
                <GlyphDisc name="moon-outline" tone="brand" />
                <Column grow gap="xs">
                    <AppText variant="bodyStrong">{labels.title}</AppText>
                    <AppText variant="detail" ink="secondary">
                        {labels.body}
                    </AppText>
                    <Row wrap>
                        <CapsuleButton small label={labels.accept} onPress={accept.run} />
                        <CapsuleButton small look="soft" label={labels.decline} onPress={decline.run} />
                    </Row>
                </Column>
            </Row>
        </PanelSection>
    );
}

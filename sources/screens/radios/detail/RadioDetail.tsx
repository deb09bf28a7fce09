import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { GlyphDisc } from '@/components/GlyphDisc';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PageScroll } from '@/components/PageScroll';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { useRadioName } from '@/hooks/useRadioName';
import { WatchStar } from '@/screens/alerts/WatchStar';
import { TalkgroupPanel } from '@/screens/radios/regroup/TalkgroupPanel';
import { LiveValues } from '@/screens/shared/LiveValues';
import { WhitelistSwitch } from '@/screens/whitelist/WhitelistSwitch';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { RadioCommands } from './RadioCommands';
import { RadioFacts } from './RadioFacts';
import { SignalPanel } from './SignalPanel';

const labels = words.radios.detail;

export function RadioDetail({ issi, onKicked }: { issi: Issi; onKicked(): void }): ReactNode {
    const name = useRadioName(issi);
    // Null before the first snapshot, and undefined for a radio that the station does not list.
    const radio = useLive(useConnection().live.radios, (radios) => radios && radios.get(issi));

    return (
        <PageScroll>
            <PanelSection padded>
                <Row gap="md">
                    <GlyphDisc name="radio-outline" tone="info" diameter={48} />
                    <Column grow>
                        <AppText variant="readout" selectable>
                            {issi}
                        </AppText>
                        {name !== null && <AppText ink="secondary">{name}</AppText>}
                    </Column>
                    <WatchStar issi={issi} />
                </Row>
                <RadioCommands issi={issi} isRegistered={Boolean(radio)} onKicked={onKicked} />
            </PanelSection>
            {radio === undefined && (
                <NoticeStrip tone="neutral" title={labels.notRegistered} body={labels.notRegisteredBody} />
            )}
            <LiveValues>
                {radio && <SignalPanel issi={issi} />}
                {radio && <TalkgroupPanel radio={radio} />}
                <RadioFacts issi={issi} radio={radio ?? null} />
            </LiveValues>
            <WhitelistSwitch issi={issi} />
        </PageScroll>
    );
}

import { memo } from 'react';
import { PageBar } from '@/components/PageScroll';
import { PanelSection } from '@/components/PanelSection';
import { RadioLinkRow } from '@/screens/shared/RadioLinkRow';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { Conversation } from './Conversation';

/** A conversation beside the list, where the screen's header cannot name its radio. */
export const ConversationPane = memo(function ConversationPane({ issi }: { issi: Issi }) {
    return (
        <>
            <PageBar>
                <PanelSection>
                    <RadioLinkRow title={words.traffic.conversation.radio} issi={issi} />
                </PanelSection>
            </PageBar>
            <Conversation issi={issi} />
        </>
    );
});

import type { ReactNode } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PanelSection } from '@/components/PanelSection';
import { StepLadder } from '@/components/StepLadder';
import { words } from '@/text';
import { LocalNetworkNotice } from './LocalNetworkNotice';
import { stepsOf, wasUnanswered } from './testSteps';
import type { TestProgress } from './useStationTest';

export function TestReport({ progress }: { progress: TestProgress }): ReactNode {
    return (
        <PanelSection padded>
            <StepLadder steps={stepsOf(progress)} />
            {progress.found?.signIn === 'none' && <NoticeStrip tone="warning" {...words.stations.test.openStation} />}
            {wasUnanswered(progress) && <LocalNetworkNotice host={progress.entry.address.host} />}
        </PanelSection>
    );
}

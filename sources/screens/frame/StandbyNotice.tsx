import type { ReactNode } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PageBar } from '@/components/PageScroll';
import { useRestartOffer } from '@/screens/maintenance/useRestartOffer';
import { words } from '@/text';

export function StandbyNotice({ wide }: { wide?: boolean }): ReactNode {
    const offerRestart = useRestartOffer();
    const restart = { label: words.maintenance.restart.action, onPress: () => offerRestart() };
    return (
        <PageBar wide={wide}>
            <NoticeStrip tone="warning" icon="power-outline" {...words.shell.standby} action={restart} />
        </PageBar>
    );
}

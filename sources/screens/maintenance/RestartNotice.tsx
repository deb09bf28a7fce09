import type { ComponentProps, ReactNode } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PageBar } from '@/components/PageScroll';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import type { FollowedRestart } from '@/station/maintenance/restartFollower';
import { words } from '@/text';

interface RestartNoticeProps {
    wide?: boolean;
    /** Shown unless a restart under way explains the outage. */
    otherwise: ReactNode;
}

const labels = words.maintenance.following;

function describe(restart: FollowedRestart, version: string | null): ComponentProps<typeof NoticeStrip> {
    const { cause, stage, outcome } = restart;
    if (outcome && outcome !== 'done') return { tone: 'warning', ...labels.failures[outcome] };
    if (stage !== 'back') {
        return { tone: 'info', icon: 'sync-outline', title: labels.underWay[cause], body: labels.stages[stage] };
    }
    const body = cause === 'update' && version ? labels.nowRunning(version) : undefined;
    return { tone: 'good', title: labels.done[cause], body };
}

export function RestartNotice({ wide, otherwise }: RestartNoticeProps): ReactNode {
    const { live, restarts } = useConnection();
    const restart = useLive(restarts.current);
    const version = useLive(live.status, (status) => status.version);
    const isRejected = useLive(live.link, ({ phase }) => phase === 'rejected');
    const isShutOut = useLive(restarts.isTryingNewAccess, (isTrying) => isRejected && !isTrying);
    if (!restart || isShutOut) return otherwise;

    const dismiss = { label: words.common.dismiss, onPress: restarts.dismiss };
    return (
        <>
            {restart.outcome && otherwise}
            <PageBar wide={wide}>
                <NoticeStrip {...describe(restart, version)} action={restart.outcome ? dismiss : undefined} />
            </PageBar>
        </>
    );
}

import { memo } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PageBar } from '@/components/PageScroll';
import { describeError } from '@/hooks/describeError';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { hasFault } from '@/station/model/stationError';
import { words } from '@/text';
import { formatMoment } from '@/text/format';
import { StandbyNotice } from './StandbyNotice';

export const LinkNotice = memo(function LinkNotice({ wide }: { wide?: boolean }) {
    const go = useGo();
    const { stationId, live, driver } = useConnection();
    const { phase, problem, lastUpdateAt } = useLive(live.link);
    const lastHeardAt = useLive(useRuntime().stations, (all) =>
        phase === 'offline' ? (lastUpdateAt ?? all.get(stationId)?.lastSeen?.at) : null,
    );
    const isStandingBy = useLive(live.status, (status) => status.isStandingBy);
    if (phase === 'online' && isStandingBy) return <StandbyNotice wide={wide} />;
    if (phase === 'online' || phase === 'connecting') return null;

    return (
        <PageBar wide={wide}>
            {phase === 'rejected' ? (
                <NoticeStrip
                    tone="danger"
                    icon="key-outline"
                    title={hasFault(problem, 'tokenRejected') ? words.shell.tokenRejected : words.shell.loginRejected}
                    body={words.shell.rejectedAdvice}
                    action={{ label: words.shell.editStation, onPress: () => go.to('EditStation', { id: stationId }) }}
                />
            ) : (
                <NoticeStrip
                    tone="neutral"
                    icon="cloud-offline-outline"
                    title={lastHeardAt ? words.shell.offlineSince(formatMoment(lastHeardAt)) : words.shell.offline}
                    // That an offline station is not answering goes without saying.
                    body={!problem || hasFault(problem, 'unreachable', 'noAnswer') ? undefined : describeError(problem)}
                    action={{ label: words.shell.retryNow, onPress: driver.link.retryNow }}
                />
            )}
        </PageBar>
    );
});

import { memo } from 'react';
import { AppText, type AppTextProps } from '@/components/AppText';
import { useClock } from '@/hooks/useClock';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { formatTimer } from '@/text/format';

/** Stops at the last update while the link is down, since the call may have ended by now. */
export const CallClock = memo(function CallClock({ startedAt, ...text }: AppTextProps & { startedAt: number }) {
    const stoppedAt = useLive(useConnection().live.link, ({ phase, lastUpdateAt }) =>
        phase === 'online' ? null : lastUpdateAt,
    );
    return (
        <AppText role="timer" {...text}>
            {useClock((now) => formatTimer((stoppedAt ?? now) - startedAt))}
        </AppText>
    );
});

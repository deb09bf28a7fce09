import type { ReactNode } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { words } from '@/text';
import { formatMoment } from '@/text/format';
import { useMeters } from './useScope';

const labels = words.instruments.rf;

/** For a station that is online, but sends no RF frames. */
export function SilenceNotice(): ReactNode {
    const title = useMeters(({ feed, lastFrameAt }) => {
        if (feed !== 'silent') return null;
        return lastFrameAt === null ? labels.none : labels.silentSince(formatMoment(lastFrameAt, 'seconds'));
    });
    return title && <NoticeStrip tone="warning" title={title} body={labels.silentAdvice} />;
}

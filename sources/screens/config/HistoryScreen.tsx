import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { PageScroll } from '@/components/PageScroll';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { useStationCommand } from '@/hooks/useStationCommand';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { COPY_REASONS, HISTORY_LENGTH } from '@/station/config/kept/history';
import type { ShelfEntry } from '@/station/config/kept/shelf';
import { words } from '@/text';
import { formatMoment } from '@/text/format';
import { useReview } from './review/useReview';

const labels = words.config.history;

function CopyRow({ id, label, savedAt }: ShelfEntry): ReactNode {
    const { history } = useConnection().configs;
    const review = useReview();
    const { run, ...state } = useStationCommand(() =>
        review({
            title: labels.goBackTo(formatMoment(savedAt)),
            action: words.config.restore.action,
            propose: async () => ({ reason: 'revert', text: (await history.open(id)).text }),
        }),
    );
    const reason = COPY_REASONS.find((known) => known === label) ?? 'apply';
    return (
        <PanelRow title={labels.reasons[reason]} subtitle={formatMoment(savedAt, 'seconds')} onPress={run} {...state} />
    );
}

export function HistoryScreen(): ReactNode {
    const entries = useLive(useConnection().configs.history.entries);
    return (
        <ScreenFrame>
            <PageScroll>
                {entries.length === 0 ? (
                    <BlankSlate icon="time-outline" title={labels.none} body={labels.noneBody} />
                ) : (
                    <PanelSection footer={labels.footer(HISTORY_LENGTH)}>
                        {entries.map((entry) => (
                            <CopyRow key={entry.id} {...entry} />
                        ))}
                    </PanelSection>
                )}
            </PageScroll>
        </ScreenFrame>
    );
}

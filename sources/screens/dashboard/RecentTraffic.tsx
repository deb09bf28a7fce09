import { memo, useCallback, type ReactElement, type ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { useLive } from '@/hooks/useLive';
import { Columns } from '@/screens/shared/Columns';
import { HeardRow } from '@/screens/traffic/heard/HeardRow';
import { MessageRow } from '@/screens/traffic/messages/MessageRow';
import type { Issi } from '@/station/model/identity';
import type { Occurrence } from '@/station/model/traffic';
import type { Archive } from '@/station/traffic/archive';
import { words } from '@/text';

interface NewestProps<Entry extends Occurrence> {
    title: string;
    archive: Archive<Entry>;
    empty: string;
    renderRow(entry: Entry): ReactElement;
}

const ROWS = 4;

function Newest<Entry extends Occurrence>({ title, archive, empty, renderRow }: NewestProps<Entry>): ReactNode {
    const { chunks, isWhole } = useLive(archive);
    // The newest chunk may have only just been begun.
    const entries = chunks
        .slice(0, 2)
        .flatMap((chunk) => chunk.slice(0, ROWS))
        .slice(0, ROWS)
        .sort((a, b) => b.at - a.at);
    return (
        <PanelSection title={title}>
            {entries.map(renderRow)}
            {entries.length === 0 && <PanelRow title={isWhole ? empty : words.traffic.reading} />}
        </PanelSection>
    );
}

export const RecentTraffic = memo(function RecentTraffic() {
    const go = useGo();
    const { heard, texts } = useConnection().traffic;
    const open = useCallback((issi: Issi) => go.to('Conversation', { issi: String(issi) }), [go]);
    return (
        <Columns
            first={
                <Newest
                    title={words.dashboard.recentlyHeard}
                    archive={heard}
                    empty={words.traffic.heard.emptyTitle}
                    renderRow={(entry) => <HeardRow key={entry.id} heard={entry} />}
                />
            }
            second={
                <Newest
                    title={words.dashboard.recentMessages}
                    archive={texts}
                    empty={words.traffic.messages.emptyTitle}
                    renderRow={(message) => <MessageRow key={message.id} message={message} onOpen={open} />}
                />
            }
        />
    );
});

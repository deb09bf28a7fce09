import { memo } from 'react';
import { PageBar } from '@/components/PageScroll';
import { SegmentStrip } from '@/components/SegmentStrip';
import { usePaneLayout } from '@/components/usePaneLayout';
import { useGo } from '@/hooks/useGo';
import { words } from '@/text';

/** On a phone, Calls, Last Heard and System Log share one tab. The sidebar lists each. */
export const ActivityTabs = memo(function ActivityTabs({ current }: { current: keyof typeof words.calls.views }) {
    const go = useGo();
    if (usePaneLayout().hasSidebar) return null;
    return (
        <PageBar>
            <SegmentStrip
                asTabs
                label={words.shell.sections.activity}
                choices={words.calls.views}
                value={current}
                onChange={(view) => go.to(view)}
            />
        </PageBar>
    );
});

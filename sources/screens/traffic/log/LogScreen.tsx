import { useDeferredValue, useState, type ReactNode } from 'react';
import { FilterBox } from '@/components/FilterBox';
import { GlyphButton } from '@/components/GlyphButton';
import { PageBar } from '@/components/PageScroll';
import { SegmentStrip } from '@/components/SegmentStrip';
import { useConnection } from '@/hooks/useConnection';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { ActivityTabs } from '@/screens/shared/ActivityTabs';
import { logToText } from '@/station/traffic/exports';
import { filterLines, type LogFilter } from '@/station/traffic/filters';
import type { SystemLog } from '@/station/traffic/systemLog';
import { words } from '@/text';
import { useExport } from '../useExport';
import { LogStream } from './LogStream';

const labels = words.traffic.log;

export function LogScreen(): ReactNode {
    const { log } = useConnection().traffic;
    const [typed, setTyped] = useState<LogFilter>({ query: '', level: 'debug' });
    const [paused, setPaused] = useState<SystemLog | null>(null);
    const filter = useDeferredValue(typed);
    const file = useExport({
        name: 'system-log',
        format: 'txt',
        read: () => filterLines((paused ?? log.getState()).lines, filter),
        write: logToText,
    });

    const actions = (
        <>
            <GlyphButton
                icon={paused ? 'play-outline' : 'pause-outline'}
                label={paused ? labels.resume : labels.pause}
                onPress={() => setPaused(paused ? null : log.getState())}
            />
            <GlyphButton icon="share-outline" label={labels.share} busy={file.busy} onPress={file.run} />
        </>
    );

    return (
        <ScreenFrame actions={actions}>
            <ActivityTabs current="Log" />
            <PageBar>
                <FilterBox
                    label={labels.search}
                    value={typed.query}
                    onChange={(query) => setTyped({ ...typed, query })}
                />
                <SegmentStrip
                    label={labels.level}
                    choices={labels.levelChoices}
                    value={typed.level}
                    onChange={(level) => setTyped({ ...typed, level })}
                />
            </PageBar>
            <LogStream filter={filter} paused={paused} onResume={() => setPaused(null)} />
        </ScreenFrame>
    );
}

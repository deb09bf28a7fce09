import { useMemo, type ReactNode } from 'react';
import { GlyphButton } from '@/components/GlyphButton';
import { useConnection } from '@/hooks/useConnection';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { ActivityTabs } from '@/screens/shared/ActivityTabs';
import { heardToCsv } from '@/station/traffic/exports';
import { findAll } from '@/station/traffic/search';
import { words } from '@/text';
import { useExport } from '../useExport';
import { HeardList } from './HeardList';

export function HeardScreen(): ReactNode {
    const connection = useConnection();
    const archives = useMemo(() => [connection.traffic.heard], [connection]);
    const csv = useExport({
        name: 'last-heard',
        format: 'csv',
        read: () => findAll(archives),
        write: (entries) => heardToCsv(connection, entries),
    });

    return (
        <ScreenFrame
            actions={
                <GlyphButton icon="share-outline" label={words.traffic.exportCsv} busy={csv.busy} onPress={csv.run} />
            }
        >
            <ActivityTabs current="Heard" />
            <HeardList archives={archives} />
        </ScreenFrame>
    );
}

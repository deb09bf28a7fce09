import type { ReactNode } from 'react';
import { GlyphButton } from '@/components/GlyphButton';
import { useDialogs } from '@/dialogs';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { useWatchList } from './useWatchList';

const labels = words.alerts.watch;

export function WatchStar({ issi }: { issi: Issi }): ReactNode {
    const { wanted, permission } = useRuntime().alerts;
    const dialogs = useDialogs();
    const watchList = useWatchList();
    const isWatched = useLive(watchList, (issis) => issis.includes(issi));

    const toggle = useAction(async () => {
        await watchList.set(issi, !isWatched);
        if (isWatched) return;
        if (wanted.getState().watch && permission.getState() === 'granted') dialogs.toast(labels.started);
        else dialogs.toast(labels.muted, 'neutral');
    });

    return (
        <GlyphButton
            icon={isWatched ? 'star' : 'star-outline'}
            ink={isWatched ? 'brand' : 'secondary'}
            label={isWatched ? labels.stop : labels.start}
            onPress={toggle.run}
        />
    );
}

import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useLive } from '@/hooks/useLive';
import { useOpenRadio } from '@/hooks/useOpenRadio';
import { useRadioName } from '@/hooks/useRadioName';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { useWatchList } from './useWatchList';
import { WatchStar } from './WatchStar';

const labels = words.alerts.watch;

function WatchedRow({ issi }: { issi: Issi }): ReactNode {
    const name = useRadioName(issi) ?? undefined;
    return (
        <PanelRow
            title={String(issi)}
            subtitle={name}
            onPress={useOpenRadio(issi)}
            controls={<WatchStar issi={issi} />}
        />
    );
}

export function WatchedRadios(): ReactNode {
    const issis = useLive(useWatchList());
    return (
        <PanelSection title={labels.title}>
            {issis.length === 0 && <PanelRow title={labels.empty} subtitle={labels.emptyHint} />}
            {issis.map((issi) => (
                <WatchedRow key={issi} issi={issi} />
            ))}
        </PanelSection>
    );
}

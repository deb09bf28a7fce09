import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { PanelSection } from '@/components/PanelSection';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { Constellation } from './plots/Constellation';
import { usePicture } from './useScope';

export function ConstellationPanel(): ReactNode {
    const labels = words.instruments.rf.constellation;
    const carrier = usePicture(({ frame }) => frame?.iqCarrier ?? null);
    return (
        <PanelSection padded title={labels.title} footer={labels.ideal}>
            <Constellation />
            <AppText variant="caption" ink="secondary" align="center">
                {joinParts(labels.axes, carrier !== null && words.instruments.carrier(carrier))}
            </AppText>
        </PanelSection>
    );
}

import type { ReactNode } from 'react';
import { PanelSection } from '@/components/PanelSection';
import { SegmentStrip } from '@/components/SegmentStrip';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import type { ThemeChoice } from '@/runtime/appearance';
import { words } from '@/text';

export function ThemeSettings(): ReactNode {
    const { appearance } = useRuntime();
    const choice = useLive(appearance);
    const choose = useAction((chosen: ThemeChoice) => appearance.update(() => chosen));
    return (
        <PanelSection padded title={words.settings.theme}>
            <SegmentStrip
                label={words.settings.theme}
                choices={words.settings.themes}
                value={choice}
                onChange={choose.run}
            />
        </PanelSection>
    );
}

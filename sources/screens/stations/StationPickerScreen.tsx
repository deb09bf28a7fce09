import type { ReactNode } from 'react';
import { PageScroll } from '@/components/PageScroll';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useGo } from '@/hooks/useGo';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { words } from '@/text';
import { DemoRow } from './DemoRow';
import { SavedStationRow } from './SavedStationRow';

export function StationPickerScreen(): ReactNode {
    const go = useGo();
    const stations = [...useLive(useRuntime().stations).values()].sort((a, b) => a.name.localeCompare(b.name));

    return (
        <ScreenFrame withoutLinkNotice>
            <PageScroll>
                {stations.length > 0 && (
                    <PanelSection title={words.stations.picker.saved} footer={words.stations.picker.footer}>
                        {stations.map((station) => (
                            <SavedStationRow key={station.id} station={station} />
                        ))}
                    </PanelSection>
                )}
                <PanelSection>
                    <PanelRow
                        title={words.stations.addStation}
                        icon="add"
                        tone="info"
                        onPress={() => go.to('AddStation')}
                    />
                    <DemoRow />
                </PanelSection>
            </PageScroll>
        </ScreenFrame>
    );
}

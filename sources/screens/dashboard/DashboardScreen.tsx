import type { ReactNode } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PageScroll } from '@/components/PageScroll';
import { PanelSection } from '@/components/PanelSection';
import { usePaneLayout } from '@/components/usePaneLayout';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { WatchingOffer } from '@/screens/glance/WatchingOffer';
import { LiveValues } from '@/screens/shared/LiveValues';
import { RouteRow } from '@/screens/shared/RouteRow';
import { words } from '@/text';
import { DemoControls } from './DemoControls';
import { RecentTraffic } from './RecentTraffic';
import { SlotGrid } from './SlotGrid';
import { StatusTiles } from './StatusTiles';
import { UnreachableAdvice } from './UnreachableAdvice';

export function DashboardScreen(): ReactNode {
    const { live, driver } = useConnection();
    const fallback = useLive(live.status, (status) => status.fallback);
    const { simulate } = driver.emergencies;
    const { hasSidebar } = usePaneLayout();

    return (
        <ScreenFrame wide>
            <PageScroll wide>
                {fallback && (
                    <NoticeStrip
                        tone="warning"
                        title={words.dashboard.fallback.title}
                        body={words.dashboard.fallback.body(fallback.reason)}
                    />
                )}
                <LiveValues>
                    <StatusTiles />
                    <SlotGrid />
                </LiveValues>
                <UnreachableAdvice />
                <WatchingOffer />
                {hasSidebar ? (
                    <RecentTraffic />
                ) : (
                    <PanelSection>
                        <RouteRow name="Emergencies" />
                        <RouteRow name="Rf" />
                    </PanelSection>
                )}
                {simulate && <DemoControls raiseEmergency={simulate} />}
            </PageScroll>
        </ScreenFrame>
    );
}

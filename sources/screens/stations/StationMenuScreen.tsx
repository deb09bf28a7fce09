import { partition } from 'es-toolkit';
import { useContext, type ReactNode } from 'react';
import { PageScroll } from '@/components/PageScroll';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { RoutesContext, type Route } from '@/screens/frame/routeTable';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { RouteRow } from '@/screens/shared/RouteRow';
import { words } from '@/text';
import { DemoRow } from './DemoRow';

const rowFor = ({ name }: Route): ReactNode => <RouteRow key={name} name={name} />;

export function StationMenuScreen(): ReactNode {
    const { isDemo } = useConnection();
    const entries = useContext(RoutesContext).filter(({ section, menu }) => section === 'station' && menu);
    const [ofApp, ofStation] = partition(entries, (route) => route.standalone === true);

    return (
        <ScreenFrame>
            <PageScroll>
                <PanelSection title={words.stations.menu.manage}>{ofStation.map(rowFor)}</PanelSection>
                <PanelSection title={words.stations.menu.app}>
                    {ofApp.map(rowFor)}
                    {isDemo && <DemoRow />}
                </PanelSection>
            </PageScroll>
        </ScreenFrame>
    );
}

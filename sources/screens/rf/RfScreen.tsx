import { useEffect, type ReactNode } from 'react';
import { Dimmed } from '@/components/dimming';
import { PageScroll } from '@/components/PageScroll';
import { useConnection } from '@/hooks/useConnection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsVisible } from '@/hooks/useIsVisible';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { RfPanels } from './RfPanels';
import { SilenceNotice } from './SilenceNotice';
import { useMeters } from './useScope';

export function RfScreen(): ReactNode {
    const { scope } = useConnection().monitor;
    const isVisible = useIsVisible();
    const isOnline = useIsOnline();
    const isFlowing = useMeters(({ feed }) => feed === 'live');
    useEffect(() => (isVisible ? scope.watch() : undefined), [isVisible, scope]);

    return (
        <ScreenFrame wide>
            <PageScroll wide>
                {isOnline && <SilenceNotice />}
                <Dimmed value={!isOnline || !isFlowing}>
                    <RfPanels />
                </Dimmed>
            </PageScroll>
        </ScreenFrame>
    );
}

import type { ReactNode } from 'react';
import { Column, Row } from '@/components/Flex';
import { PageScroll } from '@/components/PageScroll';
import { usePaneLayout } from '@/components/usePaneLayout';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { LiveValues } from '@/screens/shared/LiveValues';
import { BrightnessPanel } from './BrightnessPanel';
import { CarrierPanel } from './carrier/CarrierPanel';
import { PowerPanel } from './PowerPanel';
import { UpdateLog } from './update/UpdateLog';
import { UpdatePanel } from './update/UpdatePanel';

export function MaintenanceScreen(): ReactNode {
    const { isRoomy } = usePaneLayout();
    const Halves = isRoomy ? Row : Column;

    return (
        <ScreenFrame wide>
            <PageScroll wide>
                <LiveValues>
                    <Halves gap="xl" align={isRoomy ? 'flex-start' : 'stretch'}>
                        <Column gap="xl" grow={isRoomy}>
                            <CarrierPanel />
                            <BrightnessPanel />
                            {isRoomy && <PowerPanel />}
                        </Column>
                        <Column gap="xl" grow={isRoomy}>
                            <UpdatePanel />
                            <UpdateLog />
                            {!isRoomy && <PowerPanel />}
                        </Column>
                    </Halves>
                </LiveValues>
            </PageScroll>
        </ScreenFrame>
    );
}

import type { ReactNode } from 'react';
import { PageScroll } from '@/components/PageScroll';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { Columns } from '@/screens/shared/Columns';
import { LiveValues } from '@/screens/shared/LiveValues';
import { BrightnessPanel } from './BrightnessPanel';
import { CarrierPanel } from './carrier/CarrierPanel';
import { PowerPanel } from './PowerPanel';
import { UpdateLog } from './update/UpdateLog';
import { UpdatePanel } from './update/UpdatePanel';

export function MaintenanceScreen(): ReactNode {
    return (
        <ScreenFrame wide>
            <PageScroll wide>
                <LiveValues>
                    <Columns
                        first={
                            <>
                                <CarrierPanel />
                                <BrightnessPanel />
                            </>
                        }
                        second={
                            <>
                                <UpdatePanel />
                                <UpdateLog />
                                <PowerPanel />
                            </>
                        }
                    />
                </LiveValues>
            </PageScroll>
        </ScreenFrame>
    );
}

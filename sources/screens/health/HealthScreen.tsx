import type { ReactNode } from 'react';
import { PageScroll } from '@/components/PageScroll';
import { useStationQuery } from '@/hooks/useStationQuery';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { Columns } from '@/screens/shared/Columns';
import { LiveValues } from '@/screens/shared/LiveValues';
import { AreaPanel } from './AreaPanel';
import { CellPanel } from './CellPanel';
import { HostPanel } from './HostPanel';
import { RunningPanel } from './RunningPanel';
import { SensorPanel } from './SensorPanel';
import { TimelinePanel } from './TimelinePanel';

const DETAILS_EVERY_MS = 60_000;

export function HealthScreen(): ReactNode {
    const details = useStationQuery({
        key: ['details'],
        read: (driver) => driver.instruments.readDetails(),
        pollMs: DETAILS_EVERY_MS,
        freshMs: DETAILS_EVERY_MS,
    });

    return (
        <ScreenFrame wide>
            <PageScroll wide>
                <Columns
                    first={
                        <LiveValues>
                            <AreaPanel />
                            <RunningPanel />
                            <SensorPanel
                                polledCpuTempC={details.data?.cpuTempC ?? null}
                                polledAt={details.dataUpdatedAt}
                            />
                        </LiveValues>
                    }
                    second={
                        <>
                            <TimelinePanel />
                            <LiveValues>
                                <CellPanel details={details.data} />
                            </LiveValues>
                            <HostPanel query={details} />
                        </>
                    }
                />
            </PageScroll>
        </ScreenFrame>
    );
}

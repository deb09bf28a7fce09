import { useEffect, useState, type ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { useGo } from '@/hooks/useGo';
import { useRuntime } from '@/hooks/useRuntime';
import type { StationDetails } from '@/runtime/stationBook';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { words } from '@/text';
import { StationForm } from './StationForm';

export function EditStationScreen({ id }: { id: string }): ReactNode {
    const go = useGo();
    const { stations } = useRuntime();
    const [details, setDetails] = useState<StationDetails & { id: string }>();

    useEffect(() => {
        const station = stations.getState().get(id);
        void Promise.resolve(station && stations.accessTo(station)).then((access) => {
            if (station && access) setDetails({ id, name: station.name, kind: station.kind, access });
            else go.startAt('Stations');
        });
    }, [stations, id, go]);

    return (
        <ScreenFrame withoutLinkNotice>
            {details ? <StationForm saved={details} /> : <BlankSlate title={words.common.loading} />}
        </ScreenFrame>
    );
}

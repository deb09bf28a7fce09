import type { ReactNode } from 'react';
import { CapsuleButton } from '@/components/CapsuleButton';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { describeError } from '@/hooks/describeError';
import { useConnection } from '@/hooks/useConnection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStationCommand } from '@/hooks/useStationCommand';
import { useStationQuery } from '@/hooks/useStationQuery';
import { hasFault } from '@/station/model/stationError';
import { words } from '@/text';
import { useReview } from '../review/useReview';

const labels = words.config.profiles;

function StationProfileRow({ name }: { name: string }): ReactNode {
    const { config } = useConnection().driver;
    const review = useReview();
    const { run, ...state } = useStationCommand(() =>
        review({
            title: labels.activateNamed(name),
            action: labels.activate,
            async propose(present) {
                const profile = await config.readProfile(name, present);
                return { reason: 'profile', text: profile.text, profile };
            },
        }),
    );
    const button = (
        <CapsuleButton
            small
            look="soft"
            label={labels.activate}
            spokenLabel={labels.activateNamed(name)}
            onPress={run}
            {...state}
        />
    );
    return <PanelRow title={name} controls={button} />;
}

export function StationProfiles(): ReactNode {
    const isOnline = useIsOnline();
    const query = useStationQuery({ key: ['configProfiles'], read: ({ config }) => config.listProfiles() });
    if (hasFault(query.error, 'unsupported')) return null;

    function rows(): ReactNode {
        if (!isOnline) return <PanelRow title={labels.stationWaiting} />;
        if (query.isError) {
            const retry = <CapsuleButton small look="soft" label={words.common.tryAgain} onPress={query.refetch} />;
            return <PanelRow title={labels.stationFailed} subtitle={describeError(query.error)} controls={retry} />;
        }
        if (!query.data) return <PanelRow title={words.common.loading} busy />;
        if (query.data.length === 0) return <PanelRow title={labels.noneOnStation} />;
        return query.data.map((name) => <StationProfileRow key={name} name={name} />);
    }

    return (
        <PanelSection title={labels.onStation} footer={labels.stationFooter}>
            {rows()}
        </PanelSection>
    );
}

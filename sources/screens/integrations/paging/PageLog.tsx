import { useEffect, type ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { CapsuleButton } from '@/components/CapsuleButton';
import { PanelRow } from '@/components/PanelRow';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand } from '@/hooks/useStationCommand';
import { useStationQuery } from '@/hooks/useStationQuery';
import type { Page } from '@/station/model/integrations';
import { words } from '@/text';
import { formatMoment, joinParts } from '@/text/format';
import { StationKeptList } from '../StationKeptList';
import { POLL_MS } from '../queries';
import { TOPIC_ICONS } from '../topics';

const queryKey = ['pages'];
const labels = words.integrations.paging;

function renderPage({ at, direction, callsign, recipient, text }: Page): ReactNode {
    return (
        <PanelRow
            title={text}
            subtitle={joinParts(labels.directions[direction], at !== null && formatMoment(at), callsign, recipient)}
            icon={direction === 'in' ? 'arrow-down' : 'arrow-up'}
            tone={direction === 'in' ? 'info' : 'brand'}
        />
    );
}

export function PageLog(): ReactNode {
    const dialogs = useDialogs();
    const { driver, queries } = useConnection();
    const { paging } = driver.integrations;
    const query = useStationQuery({ key: queryKey, read: () => paging.readLog(), pollMs: POLL_MS });
    useEffect(
        () => paging.onPage?.(() => void queries.invalidateQueries({ queryKey }, { cancelRefetch: false })),
        [paging, queries],
    );

    const clear = useStationCommand(async () => {
        if (!(await dialogs.confirm({ ...labels.clearQuestion, destructive: true }))) return;
        await paging.clearLog();
        await query.refetch();
    });

    return (
        <StationKeptList
            query={query}
            entries={query.data}
            renderEntry={renderPage}
            empty={<BlankSlate icon={TOPIC_ICONS.paging} title={labels.empty} body={labels.emptyBody} />}
            footer={
                <CapsuleButton
                    look="plain"
                    icon="trash-outline"
                    label={labels.clear}
                    busy={clear.busy}
                    disabled={clear.disabled}
                    onPress={clear.run}
                />
            }
        />
    );
}

import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { BlankSlate } from '@/components/BlankSlate';
import { Column } from '@/components/Flex';
import { RowFrame } from '@/components/RowFrame';
import { ToneTag } from '@/components/ToneTag';
import type { GeoEvent } from '@/station/model/integrations';
import { words } from '@/text';
import { formatCoordinates, formatMoment, joinParts } from '@/text/format';
import { StationKeptList } from './StationKeptList';
import { useIntegration } from './queries';
import { TOPIC_ICONS } from './topics';

const labels = words.integrations.geo;

function verdictOn({ alarmed, inside }: GeoEvent): ReactNode {
    if (alarmed) return <ToneTag label={labels.alarm} tone="danger" />;
    return inside ? <ToneTag label={labels.inside} tone="info" /> : <ToneTag label={labels.outside} />;
}

function renderEvent(event: GeoEvent): ReactNode {
    return (
        <RowFrame>
            <Column grow>
                <AppText>{event.device}</AppText>
                <AppText variant="monoDetail" selectable>
                    {formatCoordinates(event)}
                </AppText>
                <AppText variant="detail" ink="secondary">
                    {joinParts(event.at !== null && formatMoment(event.at), labels.distance(event.distanceM))}
                </AppText>
            </Column>
            {verdictOn(event)}
        </RowFrame>
    );
}

export function GeoEvents(): ReactNode {
    const query = useIntegration('geoalarm');
    const empty = <BlankSlate icon={TOPIC_ICONS.geoalarm} title={labels.empty} body={labels.emptyBody} />;
    return <StationKeptList query={query} entries={query.data?.events} renderEntry={renderEvent} empty={empty} />;
}

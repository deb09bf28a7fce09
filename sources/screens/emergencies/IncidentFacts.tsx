import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { useCalledParty } from '@/hooks/useCalledParty';
import { Age } from '@/screens/shared/Age';
import type { Incident } from '@/station/emergencies/incident';
import type { Position } from '@/station/model/radio';
import { words } from '@/text';
import { formatCoordinates, formatMoment } from '@/text/format';

interface FactProps {
    title: string;
    value: string;
    /** Adds how long ago that was. */
    at?: number;
}

const labels = words.emergencies;

function Fact({ title, value, at }: FactProps): ReactNode {
    return (
        <Row wrap justify="space-between" align="baseline">
            <Row gap="sm" align="baseline">
                <AppText variant="detail">{title}</AppText>
                {at !== undefined && <Age at={at} variant="caption" />}
            </Row>
            <AppText variant="mono" selectable>
                {value}
            </AppText>
        </Row>
    );
}

function Place({ title, position }: { title: string; position: Position }): ReactNode {
    return <Fact title={title} value={formatCoordinates(position)} at={position.at} />;
}

function CalledParty(call: NonNullable<Incident['call']>): ReactNode {
    return <Fact title={labels.called} value={useCalledParty(call)} />;
}

export function IncidentFacts({ incident }: { incident: Incident }): ReactNode {
    const { at, call, position, lastPosition, end } = incident;
    const endTime = end && formatMoment(end.at, 'seconds');
    return (
        <Column grow gap="sm">
            <Fact title={labels.raised} value={formatMoment(at, 'seconds')} at={at} />
            {call && <CalledParty {...call} />}
            {position && <Place title={labels.position} position={position} />}
            {lastPosition && <Place title={labels.lastPosition} position={lastPosition} />}
            {!position && !lastPosition && <Fact title={labels.position} value={words.common.unknown} />}
            {endTime && (
                <Fact
                    title={labels.endings[end.reason]}
                    value={end.reason === 'unseen' ? labels.before(endTime) : endTime}
                />
            )}
        </Column>
    );
}

import { memo } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { RowFrame } from '@/components/RowFrame';
import { ToneTag } from '@/components/ToneTag';
import { useOpenRadio } from '@/hooks/useOpenRadio';
import { useRadioName } from '@/hooks/useRadioName';
import type { Incident } from '@/station/emergencies/incident';
import { words } from '@/text';
import { formatCoordinates, formatMoment, formatSpan, joinParts } from '@/text/format';

const labels = words.emergencies;

function placeOf({ position, lastPosition }: Incident): string | null {
    if (position) return formatCoordinates(position);
    return lastPosition && labels.placeAt(formatCoordinates(lastPosition), formatMoment(lastPosition.at));
}

export const PastIncidentRow = memo(function PastIncidentRow({ incident }: { incident: Incident }) {
    const { issi, call, at, end, episodes } = incident;
    const name = useRadioName(issi);
    const place = placeOf(incident);
    return (
        <RowFrame onPress={useOpenRadio(issi)}>
            <Column grow>
                <Row wrap justify="space-between">
                    <AppText variant="monoStrong">{issi ?? words.common.unknown}</AppText>
                    {end && (
                        <ToneTag
                            label={labels.endings[end.reason]}
                            tone={end.reason === 'clearedHere' ? 'good' : 'neutral'}
                        />
                    )}
                </Row>
                {name !== null && <AppText variant="detail">{name}</AppText>}
                <AppText variant="detail" ink="secondary">
                    {joinParts(
                        call && labels.call,
                        formatMoment(at, 'seconds'),
                        end && end.reason !== 'unseen' && labels.lasted(formatSpan(end.at - at)),
                        episodes > 1 && labels.repeats(episodes),
                    )}
                </AppText>
                {place !== null && (
                    <AppText variant="detail" ink="secondary">
                        {place}
                    </AppText>
                )}
            </Column>
        </RowFrame>
    );
});

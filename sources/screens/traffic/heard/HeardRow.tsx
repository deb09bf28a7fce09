import { memo } from 'react';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import type { GlyphName } from '@/components/Glyph';
import { GlyphDisc } from '@/components/GlyphDisc';
import { RowFrame } from '@/components/RowFrame';
import { useGo } from '@/hooks/useGo';
import { Age } from '@/screens/shared/Age';
import type { Heard } from '@/station/model/traffic';
import { words } from '@/text';
import { formatTimer } from '@/text/format';
import type { Tone } from '@/theme/palettes';
import { RadioTitle } from '../RadioTitle';
import { useDestinationLabel } from '../useDestinationLabel';

const MARKS: Record<Heard['activity'], { name: GlyphName; tone: Tone }> = {
    groupCall: { name: 'people-outline', tone: 'good' },
    individualCall: { name: 'person-outline', tone: 'info' },
    sds: { name: 'chatbubble-outline', tone: 'teal' },
};

export const HeardRow = memo(function HeardRow({ heard }: { heard: Heard }) {
    const { issi, activity, at, durationS } = heard;
    const go = useGo();
    const destination = useDestinationLabel(heard);

    return (
        <RowFrame onPress={() => go.to('Radio', { issi: String(issi) })}>
            <GlyphDisc {...MARKS[activity]} />
            <Column grow>
                <RadioTitle issi={issi} />
                <AppText variant="detail" ink="secondary" numberOfLines={1}>
                    {words.traffic.heard.activities[activity](destination)}
                </AppText>
            </Column>
            <Column align="flex-end">
                <Age at={at} isRough={heard.isRoughlyDated} />
                {activity !== 'sds' && (
                    <AppText variant="monoDetail" ink="secondary">
                        {durationS === null ? words.common.unknown : formatTimer(durationS * 1000)}
                    </AppText>
                )}
            </Column>
        </RowFrame>
    );
});

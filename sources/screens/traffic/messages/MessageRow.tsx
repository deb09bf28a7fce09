import { memo } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import type { GlyphName } from '@/components/Glyph';
import { GlyphDisc } from '@/components/GlyphDisc';
import { RowFrame } from '@/components/RowFrame';
import { ToneTag } from '@/components/ToneTag';
import type { Issi } from '@/station/model/identity';
import { STATION_ISSI, type Message } from '@/station/model/traffic';
import type { KeptMessage } from '@/station/traffic/formats';
import { words } from '@/text';
import { formatMoment, markIfRough } from '@/text/format';
import type { Tone } from '@/theme/palettes';
import { describeMessage, STATUS_TONES } from '../describeMessage';
import { RadioTitle } from '../RadioTitle';
import { useDestinationLabel } from '../useDestinationLabel';

interface MessageRowProps {
    message: KeptMessage;
    onOpen(issi: Issi): void;
}

const labels = words.traffic.messages;
const MARKS: Record<Exclude<Message['content'], 'text'> | Message['direction'], { name: GlyphName; tone?: Tone }> = {
    in: { name: 'arrow-down', tone: 'teal' },
    out: { name: 'arrow-up', tone: 'brand' },
    position: { name: 'location-outline' },
    deliveryReport: { name: 'receipt-outline' },
    status: { name: 'flag-outline' },
    data: { name: 'code-slash-outline' },
};

export const MessageRow = memo(function MessageRow({ message, onOpen }: MessageRowProps) {
    const { from, to, toGroup, direction, content, text, at, status, isUnread } = message;
    const destination = words.traffic.to(useDestinationLabel(message));
    const isIncoming = direction === 'in';
    const radio = isIncoming ? from : !toGroup && to;

    return (
        <RowFrame onPress={radio ? () => onOpen(radio) : undefined}>
            <GlyphDisc {...MARKS[content === 'text' ? direction : content]} />
            <Column grow>
                <Row>
                    <Column grow>
                        {radio ? (
                            <RadioTitle issi={radio} prefix={isIncoming ? '' : words.traffic.to('')} />
                        ) : (
                            <AppText numberOfLines={1}>{destination}</AppText>
                        )}
                    </Column>
                    <AppText variant="caption" ink="secondary">
                        {markIfRough(formatMoment(at), message.isRoughlyDated)}
                    </AppText>
                </Row>
                <Row align="flex-start">
                    <Column grow>
                        <AppText
                            variant="detail"
                            ink={text === '' ? 'secondary' : 'text'}
                            numberOfLines={radio ? 3 : undefined}
                        >
                            {describeMessage(message)}
                        </AppText>
                    </Column>
                    {status && <ToneTag label={labels.statuses[status]} tone={STATUS_TONES[status]} />}
                    {isUnread && <ToneTag label={labels.unread} tone="info" />}
                </Row>
                {isIncoming && to !== STATION_ISSI && (
                    <AppText variant="caption" ink="secondary" numberOfLines={1}>
                        {destination}
                    </AppText>
                )}
            </Column>
        </RowFrame>
    );
});

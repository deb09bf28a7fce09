import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { STATION_ISSI, type Message } from '@/station/model/traffic';
import { words } from '@/text';
import { formatMoment, joinParts, markIfRough } from '@/text/format';
import { radius, size, space } from '@/theme/metrics';
import { describeMessage, STATUS_TONES } from '../describeMessage';
import { useDestinationLabel } from '../useDestinationLabel';

export const Bubble = memo(function Bubble({ message }: { message: Message }) {
    const { direction, to, at, status } = message;
    const isOwn = direction === 'out';
    const destination = words.traffic.to(useDestinationLabel(message));

    return (
        <View style={styles.line(isOwn)}>
            <View style={styles.bubble(isOwn)}>
                <AppText selectable ink={isOwn ? 'onButton' : 'text'}>
                    {describeMessage(message)}
                </AppText>
            </View>
            <AppText variant="caption" ink={status ? STATUS_TONES[status] : 'secondary'} style={styles.caption}>
                {joinParts(
                    markIfRough(formatMoment(at), message.isRoughlyDated),
                    !isOwn && to !== STATION_ISSI && destination,
                    status && words.traffic.messages.statuses[status],
                )}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create((theme) => ({
    line: (isOwn: boolean) => ({
        width: '100%',
        maxWidth: size.page,
        alignSelf: 'center',
        alignItems: isOwn ? 'flex-end' : 'flex-start',
        gap: space.xs,
        paddingHorizontal: space.lg,
        paddingVertical: 6,
    }),
    bubble: (isOwn: boolean) => ({
        maxWidth: '84%',
        paddingHorizontal: 14,
        paddingVertical: space.sm,
        borderRadius: radius.dialog,
        backgroundColor: isOwn ? theme.tones.brand.solid : theme.colors.card,
    }),
    caption: { paddingHorizontal: space.sm },
}));

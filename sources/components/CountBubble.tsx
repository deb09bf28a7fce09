import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius } from '@/theme/metrics';
import { AppText } from './AppText';

const LARGEST_SHOWN = 99;

export const CountBubble = memo(function CountBubble({ count }: { count: number }) {
    if (count === 0) return null;
    return (
        <View style={styles.bubble}>
            <AppText variant="tiny" ink="onStrong" align="center" maxFontSizeMultiplier={1.3} numberOfLines={1}>
                {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create((theme) => ({
    bubble: {
        minWidth: 18,
        paddingHorizontal: 5,
        paddingVertical: 2,
        borderRadius: radius.pill,
        backgroundColor: theme.colors.alarm,
    },
}));

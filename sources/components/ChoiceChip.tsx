import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius, space } from '@/theme/metrics';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface ChoiceChipProps {
    label: string;
    chosen: boolean;
    onPress(): void;
    role?: 'radio' | 'checkbox';
}

export const ChoiceChip = memo(function ChoiceChip({ label, chosen, onPress, role = 'radio' }: ChoiceChipProps) {
    return (
        <Tappable role={role} aria-checked={chosen} onPress={onPress} style={styles.target}>
            <View style={styles.chip(chosen)}>
                <AppText variant="detailStrong" ink={chosen ? 'onButton' : 'text'} numberOfLines={1}>
                    {label}
                </AppText>
            </View>
        </Tappable>
    );
});

const styles = StyleSheet.create((theme) => ({
    target: { justifyContent: 'center', maxWidth: '100%' },
    chip: (chosen: boolean) => ({
        alignItems: 'center',
        paddingHorizontal: space.md,
        paddingVertical: 7,
        borderRadius: radius.pill,
        backgroundColor: chosen ? theme.colors.button : theme.colors.raised,
    }),
}));

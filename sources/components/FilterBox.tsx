import { memo, startTransition, useOptimistic } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { words } from '@/text';
import { radius, space } from '@/theme/metrics';
import { BareInput } from './BareInput';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

const MAX_QUERY_LENGTH = 100;

interface FilterBoxProps {
    label: string;
    placeholder?: string;
    value: string;
    onChange(value: string): void;
}

export const FilterBox = memo(function FilterBox({ label, placeholder = label, value, onChange }: FilterBoxProps) {
    const [shown, show] = useOptimistic(value);

    // The key is painted at once, and the screen that filters by it follows without holding up the next.
    function change(text: string): void {
        startTransition(() => {
            show(text);
            onChange(text);
        });
    }

    return (
        <View style={styles.box}>
            <Glyph name="search-outline" size={18} ink="secondary" />
            <BareInput
                prose
                autoCapitalize="none"
                autoCorrect={false}
                spellCheck={false}
                returnKeyType="search"
                maxLength={MAX_QUERY_LENGTH}
                label={label}
                placeholder={placeholder}
                value={shown}
                onChangeText={change}
            />
            {shown !== '' && (
                <GlyphButton
                    icon="close-circle"
                    label={words.common.clearSearch}
                    ink="secondary"
                    onPress={() => change('')}
                />
            )}
        </View>
    );
});

const styles = StyleSheet.create((theme) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.md,
        borderRadius: radius.banner,
        backgroundColor: theme.colors.card,
    },
}));

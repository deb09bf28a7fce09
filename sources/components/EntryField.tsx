import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { words } from '@/text';
import { radius, space } from '@/theme/metrics';
import { AppText } from './AppText';
import { BareInput, type BareInputProps } from './BareInput';
import { Row } from './Flex';
import { GlyphButton } from './GlyphButton';

export interface EntryFieldProps extends BareInputProps {
    hint?: string;
    error?: string | null;
    /** At the end of the label's line, such as a counter. */
    aside?: string;
    unit?: string;
    secret?: boolean;
}

export function EntryField({
    hint,
    error,
    aside,
    unit,
    secret,
    onFocus,
    onBlur,
    ...input
}: EntryFieldProps): ReactNode {
    const [focused, setFocused] = useState(false);
    const [revealed, setRevealed] = useState(false);
    const note = error || hint;

    return (
        <View style={styles.field}>
            <Row justify="space-between">
                <AppText aria-hidden variant="label" ink="secondary">
                    {input.label}
                </AppText>
                {aside !== undefined && (
                    <AppText variant="monoCaption" ink={error ? 'danger' : 'secondary'}>
                        {aside}
                    </AppText>
                )}
            </Row>
            <View style={styles.box(Boolean(error), focused)}>
                <BareInput
                    secureTextEntry={secret && !revealed}
                    style={input.multiline && styles.lines}
                    {...input}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                />
                {unit !== undefined && (
                    <AppText variant="detail" ink="secondary" style={styles.unit}>
                        {unit}
                    </AppText>
                )}
                {secret && (
                    <GlyphButton
                        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                        label={revealed ? words.common.hideSecret : words.common.showSecret}
                        ink="secondary"
                        onPress={() => setRevealed(!revealed)}
                    />
                )}
            </View>
            {Boolean(note) && (
                <AppText aria-live="polite" variant="caption" ink={error ? 'danger' : 'secondary'}>
                    {note}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    field: { gap: 6 },
    box: (hasError: boolean, focused: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: hasError || focused ? theme.tones[hasError ? 'danger' : 'brand'].solid : theme.colors.divider,
        backgroundColor: theme.colors.input,
    }),
    lines: { minHeight: 96, textAlignVertical: 'top' },
    unit: { paddingRight: space.md, flexShrink: 0 },
}));

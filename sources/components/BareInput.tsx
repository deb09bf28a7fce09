import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { size, space } from '@/theme/metrics';
import { typography } from '@/theme/typography';

export interface BareInputProps extends TextInputProps {
    label: string;
    /** Words for people get the sans face and the keyboard's help. Anything else is left exactly as typed. */
    prose?: boolean;
    ref?: Ref<TextInput>;
}

export function BareInput({ label, prose = false, style, ...props }: BareInputProps): ReactNode {
    const { theme } = useUnistyles();
    return (
        <TextInput
            aria-label={label}
            autoCapitalize={prose ? 'sentences' : 'none'}
            autoComplete="off"
            autoCorrect={prose}
            spellCheck={prose}
            keyboardAppearance={theme.isDark ? 'dark' : 'light'}
            placeholderTextColor={theme.tones.neutral.solid}
            {...props}
            style={[styles.input(prose), style]}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    input: (prose: boolean) => ({
        flex: 1,
        minWidth: 0,
        minHeight: size.target,
        paddingHorizontal: space.md,
        paddingVertical: 10,
        color: theme.colors.text,
        fontFamily: typography[prose ? 'body' : 'mono'].fontFamily,
        fontSize: typography[prose ? 'body' : 'mono'].fontSize,
        _web: { outline: 'none' },
    }),
}));

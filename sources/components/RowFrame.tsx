import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { size, space } from '@/theme/metrics';
import { PressSurface } from './PressSurface';

export interface RowFrameProps {
    onPress?(): void;
    spokenLabel?: string;
    selected?: boolean;
    /** Makes the row a checkbox. */
    checked?: boolean;
    disabled?: boolean;
    children: ReactNode;
}

/** The padding and press behaviour of a row in a card, for rows that lay out their own content. */
export function RowFrame({
    onPress,
    spokenLabel,
    selected,
    checked,
    disabled = false,
    children,
}: RowFrameProps): ReactNode {
    if (!onPress) return <View style={styles.row(false, disabled)}>{children}</View>;
    return (
        <PressSurface
            role={checked === undefined ? 'button' : 'checkbox'}
            aria-checked={checked}
            aria-label={spokenLabel}
            disabled={disabled}
            onPress={() => onPress()}
            style={(pressed) => styles.row(pressed || Boolean(selected), disabled)}
        >
            {children}
        </PressSurface>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: (lit: boolean, disabled: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        minHeight: size.row,
        paddingHorizontal: space.lg,
        paddingVertical: 10,
        opacity: disabled ? 0.5 : 1,
        backgroundColor: lit ? theme.colors.pressed : 'transparent',
    }),
}));

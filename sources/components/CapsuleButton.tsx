import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius, space } from '@/theme/metrics';
import { AppText } from './AppText';
import { Dimmed, type Ink } from './dimming';
import { Glyph, type GlyphName } from './Glyph';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';

type Look = 'main' | 'soft' | 'card' | 'plain' | 'danger' | 'softDanger';

export interface CapsuleButtonProps {
    label: string;
    onPress(): void;
    /** What a screen reader says, where the label alone is ambiguous. */
    spokenLabel?: string;
    look?: Look;
    icon?: GlyphName;
    small?: boolean;
    grow?: boolean;
    busy?: boolean;
    disabled?: boolean;
}

const INKS: Record<Look, Ink> = {
    main: 'onButton',
    soft: 'text',
    card: 'text',
    plain: 'text',
    danger: 'onStrong',
    softDanger: 'danger',
};

export const CapsuleButton = memo(function CapsuleButton(props: CapsuleButtonProps) {
    const {
        label,
        onPress,
        spokenLabel = label,
        look = 'main',
        icon,
        small = false,
        grow = false,
        busy = false,
    } = props;
    return (
        <Dimmed value={false}>
            <Tappable
                aria-label={spokenLabel}
                aria-busy={busy}
                disabled={props.disabled || busy}
                onPress={onPress}
                style={styles.target(grow)}
            >
                <View style={styles.capsule(look, small)}>
                    <View style={styles.face(busy)}>
                        {icon && <Glyph name={icon} size={small ? 16 : 18} ink={INKS[look]} />}
                        <AppText variant={small ? 'detailStrong' : 'bodyStrong'} ink={INKS[look]} align="center">
                            {label}
                        </AppText>
                    </View>
                    {busy && (
                        <View style={styles.spinner}>
                            <Spinner ink={INKS[look]} />
                        </View>
                    )}
                </View>
            </Tappable>
        </Dimmed>
    );
});

const styles = StyleSheet.create((theme) => ({
    target: (grow: boolean) => ({ justifyContent: 'center', flex: grow ? 1 : undefined }),
    capsule: (look: Look, small: boolean) => ({
        minHeight: small ? 34 : 48,
        paddingHorizontal: small ? space.md : space.lg,
        paddingVertical: space.xs,
        borderRadius: radius.pill,
        justifyContent: 'center',
        backgroundColor: {
            main: theme.colors.button,
            soft: theme.colors.raised,
            card: theme.colors.card,
            plain: 'transparent',
            danger: theme.colors.alarm,
            softDanger: theme.tones.danger.fill,
        }[look],
    }),
    // The label stays in place under the spinner, so that the button keeps its width.
    face: (busy: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        opacity: busy ? 0 : 1,
    }),
    spinner: { position: 'absolute', alignSelf: 'center' },
}));

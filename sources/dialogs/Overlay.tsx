import { useContext, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { PressSurface } from '@/components/PressSurface';
import { radius, space } from '@/theme/metrics';
import { LayerContext } from './layerContext';
import { useBackButton } from './useBackButton';

interface OverlayProps {
    label: string;
    /** `docked` rises from the bottom edge; the others are centred cards. */
    shape: 'alert' | 'card' | 'docked';
    header?: ReactNode;
    onDismiss(): void;
    children: ReactNode;
}

// Plain objects: Unistyles does not reach into other libraries' views.
const FILL = { flex: 1 };
const FRAMES = {
    alert: { width: '100%', maxWidth: 400, flexShrink: 1 },
    card: { width: '100%', maxWidth: 520, flexShrink: 1 },
    docked: { width: '100%', flexShrink: 1 },
} as const;

/** Brings a browser's keyboard focus into the dialog. A field after it that wants the focus still gets it. */
function FocusStart(): ReactNode {
    const view = useRef<View>(null);
    useLayoutEffect(() => view.current?.focus(), []);
    return <View ref={view} tabIndex={-1} />;
}

/** A scrim with a scrolling card on it, clear of the keyboard. */
export function Overlay({ label, shape, header, onDismiss, children }: OverlayProps): ReactNode {
    const isDocked = shape === 'docked';
    const { isOnTop } = useContext(LayerContext);
    useBackButton(onDismiss, isOnTop);

    function onKeyDownCapture({ key }: { key: string }): void {
        if (key === 'Escape') onDismiss();
    }

    return (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL}>
            <View style={styles.stage(isDocked)}>
                <PressSurface accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.scrim} />
                <Animated.View entering={(isDocked ? FadeInDown : FadeIn).duration(200)} style={FRAMES[shape]}>
                    <View
                        role="dialog"
                        aria-modal
                        aria-label={label}
                        onAccessibilityEscape={onDismiss}
                        {...Platform.select({ web: { onKeyDownCapture } })}
                        style={styles.card(isDocked)}
                    >
                        {isOnTop && Platform.OS === 'web' && <FocusStart />}
                        {header}
                        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                            <View style={styles.body(isDocked, Boolean(header))}>{children}</View>
                        </ScrollView>
                    </View>
                </Animated.View>
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    stage: (isDocked: boolean) => ({
        flex: 1,
        alignItems: 'center',
        justifyContent: isDocked ? 'flex-end' : 'center',
        paddingTop: space.xxl,
        paddingHorizontal: isDocked ? 0 : space.xxl,
        paddingBottom: isDocked ? 0 : space.xxl,
    }),
    scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: theme.colors.scrim },
    card: (isDocked: boolean) => ({
        flexShrink: 1,
        overflow: 'hidden',
        borderTopLeftRadius: radius.dialog,
        borderTopRightRadius: radius.dialog,
        borderBottomLeftRadius: isDocked ? 0 : radius.dialog,
        borderBottomRightRadius: isDocked ? 0 : radius.dialog,
        backgroundColor: theme.colors.card,
    }),
    body: (isDocked: boolean, hasHeader: boolean) => ({
        gap: space.lg,
        paddingHorizontal: space.xl,
        paddingTop: hasHeader ? space.xs : space.xl,
        paddingBottom: space.xl + (isDocked ? runtime.insets.bottom : 0),
    }),
}));

import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { Glyph } from '@/components/Glyph';
import { radius, space } from '@/theme/metrics';
import type { DialogStack } from './dialogs';

const SHOWN_MS = 2500;
/** A longer message stays up for as long as it takes to read. */
const MS_PER_CHARACTER = 50;
const ICONS = { good: 'checkmark-circle', danger: 'alert-circle', neutral: 'information-circle' } as const;

/** At the top, where neither the keyboard nor a sheet's buttons are. */
export function ToastTray({ store }: { store: DialogStack['currentToast'] }): ReactNode {
    const toast = useStore(store);

    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(() => store.setState(null, true), SHOWN_MS + toast.message.length * MS_PER_CHARACTER);
        return () => clearTimeout(timer);
    }, [store, toast]);

    if (!toast) return null;
    const isFailure = toast.tone === 'danger';
    const ink = isFailure ? 'onStrong' : 'onButton';
    return (
        <View style={styles.tray}>
            <View key={toast.id} role={isFailure ? 'alert' : 'status'} style={styles.toast(isFailure)}>
                <Glyph name={ICONS[toast.tone]} ink={ink} />
                <AppText variant="detailStrong" ink={ink}>
                    {toast.message}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    tray: {
        position: 'absolute',
        top: 6,
        left: space.lg,
        right: space.lg,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: (isFailure: boolean) => ({
        maxWidth: 480,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radius.dialog,
        backgroundColor: isFailure ? theme.colors.alarm : theme.colors.button,
    }),
}));

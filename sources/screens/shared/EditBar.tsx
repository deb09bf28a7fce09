import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { PageBar } from '@/components/PageScroll';
import { useDialogs } from '@/dialogs';
import type { StationCommand } from '@/hooks/useStationCommand';
import { words } from '@/text';
import { radius, space } from '@/theme/metrics';

interface EditBarProps {
    summary: string;
    hasEdits: boolean;
    sendLabel: string;
    send: StationCommand<[]>;
    onDiscard(): void;
    wide?: boolean;
}

/** Sends or discards a long form's edits. It stays in sight under the form, and rides on the keyboard. */
export function EditBar({ summary, hasEdits, sendLabel, send, onDiscard, wide }: EditBarProps): ReactNode {
    const dialogs = useDialogs();
    const { bottom } = useSafeAreaInsets();

    async function discard(): Promise<void> {
        if (await dialogs.confirmDiscard()) onDiscard();
    }

    return (
        <KeyboardStickyView offset={{ opened: bottom }}>
            <PageBar wide={wide}>
                <View style={styles.bar}>
                    <AppText
                        variant={hasEdits ? 'detailStrong' : 'detail'}
                        ink={hasEdits ? 'text' : 'secondary'}
                        style={styles.summary}
                    >
                        {summary}
                    </AppText>
                    {hasEdits && (
                        <CapsuleButton
                            small
                            look="soft"
                            label={words.common.discard.action}
                            disabled={send.busy}
                            onPress={discard}
                        />
                    )}
                    <CapsuleButton
                        small
                        label={sendLabel}
                        busy={send.busy}
                        disabled={send.disabled || !hasEdits}
                        onPress={send.run}
                    />
                </View>
            </PageBar>
        </KeyboardStickyView>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: space.sm,
        marginTop: space.xs,
        marginBottom: space.xs + runtime.insets.bottom,
        paddingLeft: space.lg,
        paddingRight: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.dialog,
        backgroundColor: theme.colors.card,
        boxShadow: `0 3px 12px ${theme.colors.shadow}`,
    },
    summary: { flexGrow: 1, flexBasis: 80 },
}));

import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import { useDialogs } from '@/dialogs';
import { useLive } from '@/hooks/useLive';
import type { StationCommand } from '@/hooks/useStationCommand';
import { changesBetween } from '@/station/config/document/values';
import { hasEdits, type DraftState } from '@/station/config/form/draft';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import { useDraft } from './useDraft';

interface ApplyBarProps {
    apply: StationCommand<[]>;
    onDiscard(): void;
}

const labels = words.config;

const Bar = memo(function Bar({ apply, onDiscard, count }: ApplyBarProps & { count: number | null }) {
    const dialogs = useDialogs();
    const isEdited = count !== null;

    async function discard(): Promise<void> {
        if (await dialogs.confirm({ ...words.common.discard, destructive: true })) onDiscard();
    }

    return (
        <View style={styles.bar}>
            <Column grow>
                <AppText variant={isEdited ? 'detailStrong' : 'detail'} ink={isEdited ? 'text' : 'secondary'}>
                    {isEdited ? labels.edited(count) : labels.unedited}
                </AppText>
            </Column>
            {isEdited && <CapsuleButton look="soft" label={labels.discard} onPress={discard} />}
            <CapsuleButton
                label={labels.apply}
                busy={apply.busy}
                disabled={apply.disabled || !isEdited}
                onPress={apply.run}
            />
        </View>
    );
});

/** Null without edits, and 0 where they cannot be counted as values. */
function countEdits(state: DraftState): number | null {
    const { base, form } = state;
    if (!hasEdits(state)) return null;
    return base.values && form ? changesBetween(base.values, form.values).length : 0;
}

export function ApplyBar(props: ApplyBarProps): ReactNode {
    return <Bar {...props} count={useDeferredValue(useLive(useDraft(), countEdits))} />;
}

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingTop: space.sm,
        paddingBottom: space.sm + runtime.insets.bottom,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: theme.colors.divider,
        backgroundColor: theme.colors.card,
    },
}));

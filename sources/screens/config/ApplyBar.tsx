import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import { useDialogs } from '@/dialogs';
import { useLive } from '@/hooks/useLive';
import type { StationCommand } from '@/hooks/useStationCommand';
import { changesBetween } from '@/station/config/document/values';
import { hasEdits } from '@/station/config/form/draft';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import { useDraft } from './useDraft';

interface ApplyBarProps {
    apply: StationCommand<[]>;
    onDiscard(): void;
}

const labels = words.config;

export function ApplyBar({ apply, onDiscard }: ApplyBarProps): ReactNode {
    const dialogs = useDialogs();
    const draft = useDraft();
    const isEdited = useLive(draft, hasEdits);
    const count = useLive(draft, ({ base, form }) =>
        base.values && form ? changesBetween(base.values, form.values).length : 0,
    );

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

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import { Glyph } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { words } from '@/text';
import { space } from '@/theme/metrics';

interface AlarmBarProps {
    title: string;
    detail: string;
    isAlarming: boolean;
    onOpen(): void;
    onDismiss(): void;
}

export function AlarmBar({ title, detail, isAlarming, onOpen, onDismiss }: AlarmBarProps): ReactNode {
    const ink = isAlarming ? 'onStrong' : 'text';
    return (
        <View role="alert" style={styles.banner(isAlarming)}>
            <Tappable onPress={onOpen} style={styles.summary}>
                <Glyph name="warning" size={24} ink={isAlarming ? ink : 'warning'} />
                <Column grow>
                    <AppText variant="bodyStrong" ink={ink} numberOfLines={2}>
                        {title}
                    </AppText>
                    <AppText variant="detail" ink={ink} numberOfLines={2}>
                        {detail}
                    </AppText>
                </Column>
                {isAlarming && <Glyph name="chevron-forward" ink={ink} />}
            </Tappable>
            {!isAlarming && <CapsuleButton small look="card" label={words.common.dismiss} onPress={onDismiss} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    banner: (isAlarming: boolean) => ({
        flexDirection: 'row',
        gap: space.sm,
        paddingHorizontal: space.lg,
        borderBottomWidth: 2,
        borderColor: isAlarming ? theme.colors.alarm : theme.tones.warning.solid,
        backgroundColor: isAlarming ? theme.colors.alarm : theme.tones.warning.fill,
    }),
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
}));

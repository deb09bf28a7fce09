import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import type { LineRun } from '@/station/config/document/lines';
import { radius, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

const LOOKS = {
    added: { sign: '+ ', tone: 'good' },
    removed: { sign: '− ', tone: 'danger' },
    same: { sign: '', tone: 'neutral' },
} as const;

interface DiffBlockProps {
    runs: readonly LineRun[];
    sideBySide?: boolean;
}

export function DiffBlock({ runs, sideBySide = false }: DiffBlockProps): ReactNode {
    return (
        <View style={styles.block(sideBySide)}>
            {runs.map(({ kind, lines }, index) => (
                <AppText
                    key={index}
                    variant="monoDetail"
                    ink={LOOKS[kind].tone}
                    style={styles.run(LOOKS[kind].tone, sideBySide)}
                >
                    {lines.map((line) => LOOKS[kind].sign + line).join('\n')}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    block: (sideBySide: boolean) => ({
        flexDirection: sideBySide ? 'row' : 'column',
        overflow: 'hidden',
        borderRadius: radius.field,
    }),
    run: (tone: Tone, sideBySide: boolean) => ({
        flex: sideBySide ? 1 : undefined,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
        backgroundColor: theme.tones[tone].fill,
    }),
}));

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

export function DiffBlock({ runs }: { runs: readonly LineRun[] }): ReactNode {
    return (
        <View style={styles.block}>
            {runs.map(({ kind, lines }, index) => (
                <AppText key={index} variant="monoDetail" ink={LOOKS[kind].tone} style={styles.run(LOOKS[kind].tone)}>
                    {lines.map((line) => LOOKS[kind].sign + line).join('\n')}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    block: { overflow: 'hidden', borderRadius: radius.field },
    run: (tone: Tone) => ({ paddingHorizontal: space.sm, paddingVertical: 2, backgroundColor: theme.tones[tone].fill }),
}));

import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { space } from '@/theme/metrics';
import { useTone } from './dimming';
import { PanelRow, type PanelRowProps } from './PanelRow';
import { PressSurface } from './PressSurface';
import { Spinner } from './Spinner';

interface SwitchLineProps extends Pick<PanelRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'busy' | 'disabled'> {
    value: boolean;
    onChange(value: boolean): void;
}

/** The whole line is the target, while screen readers meet only the switch. */
export function SwitchLine({ value, onChange, busy, disabled, ...row }: SwitchLineProps): ReactNode {
    const { colors, tones } = useUnistyles().theme;
    const locked = disabled || busy;
    const control = (
        <Switch
            aria-label={row.title}
            value={value}
            onValueChange={onChange}
            disabled={locked}
            trackColor={{ false: colors.faint, true: tones[useTone('good')].solid }}
            thumbColor={colors.onStrong}
            {...Platform.select({ web: { activeThumbColor: colors.onStrong } })}
        />
    );

    return (
        <View style={styles.line}>
            <PressSurface
                accessible={false}
                tabIndex={-1}
                onPress={() => !locked && onChange(!value)}
                style={styles.words}
            >
                <PanelRow {...row} value={busy && <Spinner />} />
            </PressSurface>
            {control}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
    words: { flex: 1 },
});

import { range } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { useTone } from '@/components/dimming';
import { useClock } from '@/hooks/useClock';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import type { Issi } from '@/station/model/identity';
import type { Signal } from '@/station/model/radio';
import { SIGNAL_QUALITIES, signalQuality, type SignalQuality } from '@/station/model/signalQuality';
import { words } from '@/text';
import { formatAge, formatReading } from '@/text/format';
import type { Tone } from '@/theme/palettes';

export const QUALITY_TONES: Record<SignalQuality, Tone> = {
    weak: 'danger',
    fair: 'warning',
    good: 'good',
    strong: 'good',
};

function useSignal<Value>(issi: Issi, select: (signal: Signal) => Value): Value | undefined {
    return useLive(useConnection().live.signals, ({ latest }) => {
        const signal = latest(issi);
        return signal && select(signal);
    });
}

const barsPath = (count: number): string =>
    range(count)
        .map((bar) => `M${2.5 + bar * 7} 15.5v-${1 + bar * 4}`)
        .join('');

function LitBars({ issi, tones }: { issi: Issi; tones: Record<Tone, { solid: string }> }): ReactNode {
    const quality = useSignal(issi, signalQuality);
    const tone = useTone(quality ? QUALITY_TONES[quality] : 'neutral');
    return <Path d={barsPath(quality ? SIGNAL_QUALITIES.indexOf(quality) + 1 : 0)} stroke={tones[tone].solid} />;
}

function Reading({ issi }: { issi: Issi }): ReactNode {
    return useSignal(issi, ({ value, unit }) => formatReading(value, 0, unit)) ?? words.common.unknown;
}

/** A station measures a radio only when it transmits, so a reading can be old on a live link. */
const OLD_AFTER_MS = 60_000;

const ReadingAge = memo(function ReadingAge({ issi }: { issi: Issi }) {
    const { signals } = useConnection().live;
    const age = useClock((now) => {
        const ageMs = now - (signals.getState().latest(issi)?.at ?? now);
        return ageMs >= OLD_AFTER_MS && formatAge(ageMs);
    });
    return (
        age && (
            <AppText variant="caption" ink="secondary">
                {age}
            </AppText>
        )
    );
});

/** Each part follows its own value, so a new reading redraws as little as it can. */
export const SignalMeter = memo(function SignalMeter({ issi }: { issi: Issi }) {
    const { colors, tones } = useUnistyles().theme;
    return (
        <View style={styles.meter}>
            <View style={styles.top}>
                <ReadingAge issi={issi} />
                <Svg aria-hidden width={26} height={18} strokeWidth={4.5} strokeLinecap="round">
                    <Path d={barsPath(SIGNAL_QUALITIES.length)} stroke={colors.raised} />
                    <LitBars issi={issi} tones={tones} />
                </Svg>
            </View>
            <AppText variant="monoCaption" ink="secondary">
                <Reading issi={issi} />
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    meter: { minWidth: 60, alignItems: 'flex-end', gap: 4 },
    top: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
});

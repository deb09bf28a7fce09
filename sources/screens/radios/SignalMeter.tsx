import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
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

const Bars = memo(function Bars({ issi }: { issi: Issi }) {
    const quality = useSignal(issi, signalQuality);
    const tone = useTone(quality ? QUALITY_TONES[quality] : 'neutral');
    const lit = quality ? SIGNAL_QUALITIES.indexOf(quality) : -1;
    return (
        <View
            role="img"
            aria-label={quality ? words.radios.qualities[quality] : words.dashboard.notReported}
            style={styles.bars}
        >
            {SIGNAL_QUALITIES.map((step, index) => (
                <View key={step} style={styles.bar(index, index <= lit ? tone : null)} />
            ))}
        </View>
    );
});

const Reading = memo(function Reading({ issi }: { issi: Issi }) {
    return (
        <AppText variant="monoCaption" ink="secondary">
            {useSignal(issi, ({ value, unit }) => formatReading(value, 0, unit)) ?? words.common.unknown}
        </AppText>
    );
});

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
    return (
        <View style={styles.meter}>
            <View style={styles.top}>
                <ReadingAge issi={issi} />
                <Bars issi={issi} />
            </View>
            <Reading issi={issi} />
        </View>
    );
});

const styles = StyleSheet.create((theme) => ({
    meter: { minWidth: 60, alignItems: 'flex-end', gap: 4 },
    top: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
    bar: (index: number, tone: Tone | null) => ({
        width: 5,
        height: 6 + index * 4,
        borderRadius: 1.5,
        backgroundColor: tone ? theme.tones[tone].solid : theme.colors.raised,
    }),
}));

import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { RowFrame } from '@/components/RowFrame';
import { useClock } from '@/hooks/useClock';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import type { Gauge, SensorKind } from '@/station/model/instruments';
import type { GaugeHistory } from '@/station/monitor/vitals';
import { words } from '@/text';
import { formatAge, joinParts } from '@/text/format';
import type { Tone } from '@/theme/palettes';
import { formatSensor } from './readings';
import { RecentTrend } from './RecentTrend';

interface GaugeRowProps {
    gauge: Gauge;
    title: string;
    /** Shown while the station's feed has no such reading. */
    fallback?: GaugeHistory;
}

const LOOKS: Record<Gauge, { kind: SensorKind; margin: number; tone: Tone }> = {
    voltage: { kind: 'voltage', margin: 0.05, tone: 'info' },
    current: { kind: 'current', margin: 0.1, tone: 'info' },
    power: { kind: 'power', margin: 0.2, tone: 'info' },
    cpuTemperature: { kind: 'temperature', margin: 1, tone: 'teal' },
    sdrTemperature: { kind: 'temperature', margin: 1, tone: 'teal' },
};

const LIVE_FOR_MS = 25_000;

/** A sensor's reading and trend. One that the station has stopped renewing shows its age. */
export const GaugeRow = memo(function GaugeRow({ gauge, title, fallback }: GaugeRowProps) {
    const reading = useLive(useConnection().monitor.vitals, ({ gauges }) => gauges[gauge]) ?? fallback;
    const age = useClock((now) => (reading && now - reading.at > LIVE_FOR_MS ? formatAge(now - reading.at) : null));
    const { kind, ...look } = LOOKS[gauge];
    const format = (value?: number): string => formatSensor(kind, value);
    const note = reading
        ? joinParts(age, reading.sensor, reading.isDerived && words.instruments.health.derivedPower)
        : words.dashboard.notReported;

    return (
        <RowFrame>
            <Column grow>
                <AppText>{title}</AppText>
                {note !== '' && (
                    <AppText variant="detail" ink="secondary" numberOfLines={2}>
                        {note}
                    </AppText>
                )}
            </Column>
            <View style={styles.trend}>
                {reading && <RecentTrend label={title} trail={reading.trail} format={format} {...look} />}
            </View>
            <AppText variant="monoStrong" ink={age ? 'secondary' : 'text'} align="right" style={styles.figure}>
                {format(reading?.value)}
            </AppText>
        </RowFrame>
    );
});

const styles = StyleSheet.create({
    trend: { width: '26%' },
    figure: { minWidth: 66, flexShrink: 0 },
});

import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { useTone } from '@/components/dimming';
import { Column, Row } from '@/components/Flex';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PanelSection } from '@/components/PanelSection';
import { describeError } from '@/hooks/describeError';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand } from '@/hooks/useStationCommand';
import { useStationQuery } from '@/hooks/useStationQuery';
import { words } from '@/text';
import { formatReading } from '@/text/format';
import { size } from '@/theme/metrics';

const KEY = ['brightness'];
const TOUCH_TARGET = { height: size.target };
const labels = words.maintenance.brightness;

export function BrightnessPanel(): ReactNode {
    const { colors, tones } = useUnistyles().theme;
    const tint = tones[useTone('brand')].solid;
    const { driver, queries } = useConnection();
    const query = useStationQuery({ key: KEY, read: ({ maintenance }) => maintenance.readBrightness() });
    // The slider holds its own position, so after a failure a new one puts the thumb back.
    const [failures, setFailures] = useState(0);
    const isHeld = useRef(false);

    const send = useStationCommand(async (percent: number) => {
        isHeld.current = false;
        try {
            await driver.maintenance.setBrightness(percent);
            queries.setQueryData(KEY, percent);
        } catch (error) {
            setFailures((count) => count + 1);
            throw error;
        }
    });

    if (query.isError && !send.disabled) {
        const retry = { label: words.common.tryAgain, busy: query.isFetching, onPress: () => void query.refetch() };
        return (
            <NoticeStrip tone="warning" title={labels.unreadable} body={describeError(query.error)} action={retry} />
        );
    }
    if (typeof query.data !== 'number') return null;

    return (
        <PanelSection title={labels.title} padded>
            <Column>
                <Row justify="space-between">
                    <AppText>{labels.label}</AppText>
                    <AppText variant="mono" ink="secondary">
                        {formatReading(query.data, 0, '%')}
                    </AppText>
                </Row>
                <Slider
                    key={failures}
                    aria-label={labels.label}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={query.data}
                    aria-disabled={send.disabled}
                    maximumValue={100}
                    step={1}
                    tapToSeek
                    value={query.data}
                    disabled={send.disabled || send.busy}
                    onSlidingStart={() => (isHeld.current = true)}
                    onSlidingComplete={send.run}
                    // A screen reader moves the thumb without ever holding or releasing it.
                    onValueChange={(percent) => !isHeld.current && send.run(percent)}
                    minimumTrackTintColor={tint}
                    maximumTrackTintColor={colors.faint}
                    thumbTintColor={tint}
                    style={TOUCH_TARGET}
                />
            </Column>
        </PanelSection>
    );
}

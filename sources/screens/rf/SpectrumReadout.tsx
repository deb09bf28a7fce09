import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { GlyphButton } from '@/components/GlyphButton';
import { formatFrequency } from '@/screens/shared/readings';
import type { Picture } from '@/station/monitor/picture';
import { pointAt, type SpectrumPoint } from '@/station/monitor/spectrum';
import { words } from '@/text';
import { formatMoment, formatReading, joinParts } from '@/text/format';
import { size } from '@/theme/metrics';
import { usePicture } from './useScope';

interface SpectrumReadoutProps {
    cursor: number | null;
    onRemoveCursor(): void;
}

type Cursor = Pick<SpectrumReadoutProps, 'cursor'>;

const { units, rf } = words.instruments;

function chosenPoint({ frame, strongest }: Picture, cursor: number | null): SpectrumPoint | null {
    return cursor === null ? strongest : frame && pointAt(frame, cursor);
}

function Place({ cursor }: Cursor): ReactNode {
    const frozenAt = usePicture((picture) => picture.frozenAt);
    const hz = usePicture((picture) => chosenPoint(picture, cursor)?.hz ?? null);
    const place = hz === null ? rf.awaited : rf.spectrum[cursor === null ? 'peak' : 'cursor'](formatFrequency(hz));
    return joinParts(place, frozenAt !== null && rf.frozenAt(formatMoment(frozenAt, 'seconds')));
}

function heldPoint({ frame, peaks }: Picture, cursor: number | null): SpectrumPoint | null {
    return frame && peaks && cursor !== null ? pointAt({ ...frame, binsDbfs: peaks }, cursor) : null;
}

function Level({ cursor }: Cursor): ReactNode {
    const level = usePicture((picture) => chosenPoint(picture, cursor)?.dbfs);
    const held = usePicture((picture) => heldPoint(picture, cursor)?.dbfs ?? null);
    return joinParts(formatReading(level, 1, units.dbfs), held !== null && rf.spectrum.held(formatReading(held, 1)));
}

/** Frequency and level under the cursor, or else at the strongest bin. */
export function SpectrumReadout({ cursor, onRemoveCursor }: SpectrumReadoutProps): ReactNode {
    return (
        <Row gap="none" style={styles.readout}>
            <Column grow>
                <AppText variant="caption" ink="secondary">
                    <Place cursor={cursor} />
                </AppText>
                <AppText variant="monoStrong">
                    <Level cursor={cursor} />
                </AppText>
            </Column>
            {cursor !== null && (
                <GlyphButton
                    icon="close-circle"
                    ink="secondary"
                    label={rf.spectrum.removeCursor}
                    onPress={onRemoveCursor}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    readout: { minHeight: size.target },
});

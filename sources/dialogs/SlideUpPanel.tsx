import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { GlyphButton } from '@/components/GlyphButton';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import { useDialogs, type Confirmation, type Sheet } from './dialogs';
import { Overlay } from './Overlay';

const CENTRED_FROM = 540;

interface SlideUpPanelProps {
    sheet: Sheet<unknown>;
    guard: Confirmation | null;
    close(result?: unknown): void;
}

export function SlideUpPanel({ sheet, guard, close }: SlideUpPanelProps): ReactNode {
    const dialogs = useDialogs();
    const { width } = useWindowDimensions();

    async function dismiss(): Promise<void> {
        if (!guard || (await dialogs.confirm(guard))) close();
    }

    const header = (
        <Row style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                {sheet.title}
            </AppText>
            <GlyphButton icon="close" label={words.common.close} ink="secondary" onPress={dismiss} />
        </Row>
    );

    return (
        <Overlay
            label={sheet.title}
            shape={width >= CENTRED_FROM ? 'card' : 'docked'}
            header={header}
            onDismiss={dismiss}
        >
            {sheet.render(close)}
        </Overlay>
    );
}

const styles = StyleSheet.create({
    header: { paddingLeft: space.xl, paddingRight: space.sm, paddingVertical: space.sm },
    title: { flex: 1 },
});

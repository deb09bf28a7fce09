import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { GlyphButton } from '@/components/GlyphButton';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import { useDialogs, type Sheet } from './dialogs';
import { Overlay } from './Overlay';
import { SheetDraftContext } from './useSheetDraft';

const CENTRED_FROM = 540;

interface SlideUpPanelProps {
    sheet: Sheet<unknown>;
    close(result?: unknown): void;
}

export function SlideUpPanel({ sheet, close }: SlideUpPanelProps): ReactNode {
    const dialogs = useDialogs();
    const { width } = useWindowDimensions();
    const [hasDraft, setHasDraft] = useState(false);

    async function dismiss(): Promise<void> {
        if (!hasDraft || (await dialogs.confirm({ ...words.common.discard, destructive: true }))) close();
    }

    const header = (
        <Row justify="space-between" style={styles.header}>
            <AppText role="heading" variant="heading">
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
            <SheetDraftContext value={setHasDraft}>{sheet.render(close)}</SheetDraftContext>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    header: { paddingLeft: space.xl, paddingRight: space.sm, paddingVertical: space.sm },
});

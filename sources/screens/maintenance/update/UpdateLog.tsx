import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column, Row } from '@/components/Flex';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PanelSection } from '@/components/PanelSection';
import { Spinner } from '@/components/Spinner';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { useStationQuery } from '@/hooks/useStationQuery';
import { words } from '@/text';
import { radius, space } from '@/theme/metrics';

/** A build prints far more, and what matters is at the end. */
const SHOWN_CHARACTERS = 16_000;
const labels = words.maintenance.update;

export function UpdateLog(): ReactNode {
    const { updates } = useConnection().restarts;
    const progress = useLive(updates.progress);
    const scroller = useRef<ScrollView>(null);
    useStationQuery({ key: ['updateUnderWay'], read: updates.catchUp });
    if (!progress) return null;

    const { state, log } = progress;
    return (
        <PanelSection title={labels.log} padded>
            {state === 'running' && (
                <Row gap="md">
                    <Spinner />
                    <Column grow>
                        <AppText variant="detail">{labels.running}</AppText>
                    </Column>
                </Row>
            )}
            {state === 'failed' && <NoticeStrip tone="danger" title={labels.failed} />}
            {state === 'nothingNew' && <NoticeStrip tone="neutral" title={labels.nothingNew} />}
            <View style={styles.window}>
                <ScrollView
                    ref={scroller}
                    tabIndex={0}
                    nestedScrollEnabled
                    onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
                >
                    <AppText variant="monoCaption" selectable style={styles.output}>
                        {log.slice(-SHOWN_CHARACTERS).trimEnd() || labels.noOutput}
                    </AppText>
                </ScrollView>
            </View>
            {state !== 'running' && <CapsuleButton look="soft" label={labels.hideLog} onPress={updates.dismiss} />}
        </PanelSection>
    );
}

const styles = StyleSheet.create((theme) => ({
    window: { height: 200, flexGrow: 0, borderRadius: radius.field, backgroundColor: theme.colors.input },
    output: { padding: space.md },
}));

import { chunk } from 'es-toolkit';
import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Dimmed } from '@/components/dimming';
import { Column, Row } from '@/components/Flex';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { TIMESLOTS } from '@/station/model/call';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { space } from '@/theme/metrics';
import { SlotCell } from './SlotCell';
import { planSlots } from './slotPlan';

const labels = words.dashboard;

export function SlotGrid(): ReactNode {
    const { live } = useConnection();
    const isStale = useContext(Dimmed);
    const calls = useLive(live.calls);
    const carriers = useLive(live.status, (status) => status.carriers);
    const isStandingBy = useLive(live.status, (status) => status.isStandingBy);
    if (isStandingBy) return null;

    const { rows, unplaced } = planSlots(carriers, [...calls.values()]);
    return (
        <PanelSection title={isStale ? labels.lastCalls : joinParts(labels.liveCalls, calls.size)}>
            <Column gap="md" style={styles.grid}>
                {rows.map(({ carrier, slots }, index) => (
                    <Column key={carrier?.number ?? index} gap="sm">
                        <AppText variant="caption" ink="secondary">
                            {joinParts(index === 0 ? labels.mainCarrier : labels.secondaryCarrier, carrier?.number)}
                        </AppText>
                        <Row gap="xs" align="stretch">
                            {slots.map((slot) => (
                                <SlotCell key={slot.timeslot} {...slot} />
                            ))}
                        </Row>
                    </Column>
                ))}
                {chunk(unplaced, TIMESLOTS.length).map((row, index) => (
                    <Row key={index} gap="xs" align="stretch">
                        {row.map((call) => (
                            <SlotCell key={call.id} call={call} />
                        ))}
                    </Row>
                ))}
            </Column>
        </PanelSection>
    );
}

const styles = StyleSheet.create({
    grid: { padding: space.md },
});

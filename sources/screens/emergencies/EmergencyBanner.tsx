import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { headlineOf } from '@/alerts/incidentWords';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import { Glyph } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { useLive } from '@/hooks/useLive';
import { useRadioName } from '@/hooks/useRadioName';
import { isActive, type Incident } from '@/station/emergencies/incident';
import { words } from '@/text';
import { formatMoment, joinParts } from '@/text/format';
import { space } from '@/theme/metrics';
import { useIncidentState } from './useIncidentState';

const labels = words.emergencies;
const OTHERS_NAMED = 2;

function Banner({ incident, others }: { incident: Incident; others: Incident[] }): ReactNode {
    const { incidents, isDemo } = useConnection();
    const go = useGo();
    const dialogs = useDialogs();
    const headline = headlineOf(incident, null);
    const title = isDemo ? words.alerts.demo(headline) : headline;
    const named = others.slice(0, OTHERS_NAMED).map(({ issi }) => issi ?? labels.unnamedRadio);
    const detail = joinParts(
        useIncidentState(incident),
        useRadioName(incident.issi),
        others.length > 0 ? labels.also(named, others.length - named.length) : formatMoment(incident.at),
    );
    const isAlarming = isActive(incident);
    const ink = isAlarming ? 'onStrong' : 'text';

    useEffect(() => AccessibilityInfo.announceForAccessibility(title), [incident.id, title]);

    function open(): void {
        dialogs.makeWay();
        go.to('Emergencies');
    }

    return (
        <View role="alert" style={styles.banner(isAlarming)}>
            <Tappable onPress={open} style={styles.summary}>
                <Glyph name="warning" size={24} ink={isAlarming ? ink : 'warning'} />
                <Column grow>
                    <AppText variant="bodyStrong" ink={ink} numberOfLines={2}>
                        {title}
                    </AppText>
                    <AppText variant="detail" ink={ink} numberOfLines={2}>
                        {detail}
                    </AppText>
                </Column>
                {isAlarming && <Glyph name="chevron-forward" ink={ink} />}
            </Tappable>
            {!isAlarming && (
                <CapsuleButton
                    small
                    look="card"
                    label={words.common.dismiss}
                    onPress={() => incidents.dismiss(incident.id)}
                />
            )}
        </View>
    );
}

export function EmergencyBanner(): ReactNode {
    const [first, ...others] = useLive(useConnection().incidents.attention);
    return first ? <Banner incident={first} others={others} /> : null;
}

const styles = StyleSheet.create((theme) => ({
    banner: (isAlarming: boolean) => ({
        flexDirection: 'row',
        gap: space.sm,
        paddingHorizontal: space.lg,
        borderBottomWidth: 2,
        borderColor: isAlarming ? theme.colors.alarm : theme.tones.warning.solid,
        backgroundColor: isAlarming ? theme.colors.alarm : theme.tones.warning.fill,
    }),
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
}));

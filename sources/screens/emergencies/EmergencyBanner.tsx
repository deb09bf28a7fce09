import { noop } from 'es-toolkit';
import { Activity, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { headlineOf } from '@/alerts/incidentWords';
import { CountBubble } from '@/components/CountBubble';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { useLive } from '@/hooks/useLive';
import { useRadioName } from '@/hooks/useRadioName';
import { isActive, type Incident } from '@/station/emergencies/incident';
import { words } from '@/text';
import { formatMoment, joinParts } from '@/text/format';
import { AlarmBar } from './AlarmBar';
import { useIncidentState } from './useIncidentState';

const labels = words.emergencies;
const OTHERS_NAMED = 2;

/** Drawn once, unseen, while the app is idle, so that the first real alarm finds its code and styles ready. */
const REHEARSAL = (
    <Activity mode="hidden">
        <View aria-hidden>
            <AlarmBar isAlarming title="" detail={formatMoment(Date.now())} onOpen={noop} onDismiss={noop} />
            <CountBubble count={1} />
        </View>
    </Activity>
);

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

    useEffect(() => AccessibilityInfo.announceForAccessibility(title), [incident.id, title]);

    function open(): void {
        dialogs.makeWay();
        go.to('Emergencies');
    }

    return (
        <AlarmBar
            title={title}
            detail={detail}
            isAlarming={isActive(incident)}
            onOpen={open}
            onDismiss={() => incidents.dismiss(incident.id)}
        />
    );
}

export function EmergencyBanner(): ReactNode {
    const [first, ...others] = useLive(useConnection().incidents.attention);
    return (
        <>
            {REHEARSAL}
            {first && <Banner incident={first} others={others} />}
        </>
    );
}

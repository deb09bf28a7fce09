import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { ToneTag } from '@/components/ToneTag';
import { useClock } from '@/hooks/useClock';
import { useConnection } from '@/hooks/useConnection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLive } from '@/hooks/useLive';
import { BREW_TONES } from '@/screens/shared/statusTones';
import { words } from '@/text';
import { formatMoment, formatSpan } from '@/text/format';

const labels = words.instruments.health;
const { on, off, unknown } = words.common;

function SecondaryCarrierRow(): ReactNode {
    const { live, monitor } = useConnection();
    const stated = useLive(monitor.vitals, (vitals) => vitals.secondaryCarrier);
    const listed = useLive(live.status, ({ carriers }) => (carriers.length > 0 ? carriers.length > 1 : null));
    const isRunning = stated ?? listed;
    const state = isRunning ? on : off;
    return <PanelRow title={words.dashboard.secondaryCarrier} value={isRunning === null ? unknown : state} />;
}

function BrewRow(): ReactNode {
    const brew = useLive(useConnection().live.status, (status) => status.brew);
    const tag = brew && <ToneTag label={words.dashboard.brewStates[brew]} tone={BREW_TONES[brew]} />;
    return <PanelRow title={words.dashboard.brew} value={tag ?? unknown} />;
}

function UptimeRow(): ReactNode {
    const isOnline = useIsOnline();
    // A station that is out of reach may not be running at all.
    const startedAt = useLive(useConnection().live.status, ({ health }) => (isOnline ? health?.startedAt : null));
    const uptime = useClock((now) => (startedAt ? formatSpan(now - startedAt) : unknown));
    const since = startedAt ? labels.runningSince(formatMoment(startedAt)) : undefined;
    return <PanelRow title={labels.uptime} subtitle={since} value={uptime} />;
}

export function RunningPanel(): ReactNode {
    return (
        <PanelSection>
            <SecondaryCarrierRow />
            <BrewRow />
            <UptimeRow />
        </PanelSection>
    );
}

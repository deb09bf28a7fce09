import { memo, type ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { ToneTag } from '@/components/ToneTag';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { GaugeRow } from '@/screens/shared/GaugeRow';
import type { Gain, SdrState } from '@/station/model/instruments';
import { words } from '@/text';
import { formatReading } from '@/text/format';
import type { Tone } from '@/theme/palettes';
import { useMeters } from './useScope';

const { units, rf } = words.instruments;
const labels = rf.sdr;

const STATE_TONES: Record<SdrState, Tone> = { ok: 'good', degraded: 'warning', down: 'danger' };

function StateRow(): ReactNode {
    const state = useMeters(({ sdr }) => sdr?.state);
    const isJudged = useMeters(({ sdr }) => sdr?.isJudged);
    const tag = state && <ToneTag label={labels.states[state]} tone={STATE_TONES[state]} />;
    return (
        <PanelRow
            title={labels.state}
            subtitle={isJudged ? labels.judged : undefined}
            value={tag ?? words.common.unknown}
        />
    );
}

function gainRows(gains: readonly Gain[], titleOf: (stage: string) => string): ReactNode {
    return gains.map(({ stage, db }, index) => (
        <PanelRow key={index} mono title={titleOf(stage)} value={formatReading(db, 1, units.db)} />
    ));
}

export const SdrPanel = memo(function SdrPanel() {
    const { vitals } = useConnection().monitor;
    const txGains = useLive(vitals, (now) => now.txGains);
    const rxGains = useLive(vitals, (now) => now.rxGains);
    const hasGains = txGains.length + rxGains.length > 0;
    return (
        <PanelSection title={labels.title} footer={hasGains ? labels.gainsMeaning : undefined}>
            <StateRow />
            <GaugeRow gauge="sdrTemperature" title={labels.temperature} />
            {gainRows(txGains, labels.txGains)}
            {gainRows(rxGains, labels.rxGains)}
        </PanelSection>
    );
});

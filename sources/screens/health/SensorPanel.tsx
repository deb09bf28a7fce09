import { useState, type ReactNode } from 'react';
import { Glyph } from '@/components/Glyph';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { GaugeRow } from '@/screens/shared/GaugeRow';
import { GAUGES, SENSOR_KINDS } from '@/station/model/instruments';
import { words } from '@/text';
import { formatReading } from '@/text/format';

interface SensorPanelProps {
    /** For a computer whose CPU thermometer is not among its sensors. */
    polledCpuTempC: number | null;
    polledAt: number;
}

const { units, health } = words.instruments;
const labels = health.sensors;

function EverySensor(): ReactNode {
    const sensors = useLive(useConnection().monitor.vitals, (vitals) => vitals.sensors);
    return SENSOR_KINDS.map((kind) => {
        const decimals = kind === 'temperature' ? 1 : 3;
        const rows = sensors
            .filter((sensor) => sensor.kind === kind)
            .map(({ name, value }, index) => (
                <PanelRow key={index} mono title={name} value={formatReading(value, decimals, units[kind])} />
            ));
        return (
            rows.length > 0 && (
                <PanelSection key={kind} title={labels.kinds[kind]}>
                    {rows}
                </PanelSection>
            )
        );
    });
}

export function SensorPanel({ polledCpuTempC, polledAt }: SensorPanelProps): ReactNode {
    const count = useLive(useConnection().monitor.vitals, ({ sensors }) => sensors.length);
    const [showsAll, setShowsAll] = useState(false);
    const polled = polledCpuTempC === null ? undefined : { value: polledCpuTempC, at: polledAt, trail: [] };

    return (
        <>
            <PanelSection title={labels.title} footer={labels.footer}>
                {GAUGES.map((gauge) => (
                    <GaugeRow
                        key={gauge}
                        gauge={gauge}
                        title={health.gauges[gauge]}
                        fallback={gauge === 'cpuTemperature' ? polled : undefined}
                    />
                ))}
                {count > 0 && (
                    <PanelRow
                        effect="acts"
                        title={showsAll ? labels.hideAll : labels.showAll}
                        value={<Glyph name={showsAll ? 'chevron-up' : 'chevron-down'} size={18} ink="faint" />}
                        onPress={() => setShowsAll(!showsAll)}
                    />
                )}
            </PanelSection>
            {showsAll && <EverySensor />}
        </>
    );
}

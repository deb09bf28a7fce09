import type { ReactNode } from 'react';
import type { GlyphName } from '@/components/Glyph';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { ToneTag } from '@/components/ToneTag';
import { useConnection } from '@/hooks/useConnection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLive } from '@/hooks/useLive';
import { BREW_TONES, HEALTH_TONES } from '@/screens/shared/statusTones';
import { HEALTH_AREAS, type HealthArea } from '@/station/model/status';
import { words } from '@/text';

const { brewStates, healthAreas, healthLevels } = words.dashboard;

export const AREA_ICONS: Record<HealthArea, GlyphName> = {
    core: 'hardware-chip-outline',
    backhaul: 'git-network-outline',
    radios: 'radio-outline',
    congestion: 'layers-outline',
};

function AreaRow({ area }: { area: HealthArea }): ReactNode {
    const { status } = useConnection().live;
    const level = useLive(status, ({ health }) => health?.areas[area]?.level);
    const detail = useLive(status, ({ health }) => health?.areas[area]?.detail ?? undefined);
    const isAbsent = useLive(status, ({ brew }) => area === 'backhaul' && brew === 'notConfigured');
    const row = { title: healthAreas[area], icon: AREA_ICONS[area], subtitle: detail };
    if (!level) return <PanelRow {...row} tone="neutral" value={words.common.unknown} />;

    // Stations call a backhaul healthy when there is none.
    const tag =
        isAbsent && level === 'green'
            ? { label: brewStates.notConfigured, tone: BREW_TONES.notConfigured }
            : { label: healthLevels[level], tone: HEALTH_TONES[level] };
    return <PanelRow {...row} tone={tag.tone} value={<ToneTag {...tag} />} />;
}

export function AreaPanel(): ReactNode {
    const labels = words.instruments.health;
    const hasReport = useLive(useConnection().live.status, ({ health }) => health !== null);
    const isOnline = useIsOnline();
    return (
        <PanelSection title={labels.status} footer={isOnline && !hasReport ? labels.notReporting : undefined}>
            {HEALTH_AREAS.map((area) => (
                <AreaRow key={area} area={area} />
            ))}
        </PanelSection>
    );
}

import { memo, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Glyph } from '@/components/Glyph';
import { PanelRow, type PanelRowProps } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { BREW_TONES, HEALTH_TONES } from '@/screens/shared/statusTones';
import type { TimelineEntry } from '@/station/monitor/timelineRecords';
import { words } from '@/text';
import { formatMoment, formatSpan, joinParts } from '@/text/format';
import { AREA_ICONS } from './AreaPanel';

const labels = words.instruments.health.timeline;
const { brew, brewStates, healthAreas, healthLevels } = words.dashboard;

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

function describe(entry: TimelineEntry): PanelRowProps {
    switch (entry.kind) {
        case 'began':
            return { icon: 'eye-outline', tone: 'neutral', title: labels.began };
        case 'restart':
            return { icon: 'refresh-outline', tone: 'info', title: labels.restart };
        case 'gap':
            return {
                icon: 'eye-off-outline',
                tone: 'neutral',
                title: labels.gap(formatSpan(entry.until - entry.at)),
                subtitle: (entry.linkWasLost ? labels.linkLost : labels.away)(formatMoment(entry.until)),
            };
        case 'level':
            return {
                icon: AREA_ICONS[entry.area],
                tone: HEALTH_TONES[entry.level],
                title: labels.change(healthAreas[entry.area], healthLevels[entry.level]),
                subtitle: joinParts(entry.wasFound && labels.found, entry.detail),
            };
        case 'brew':
            return {
                icon: 'globe-outline',
                tone: BREW_TONES[entry.brew],
                title: labels.change(brew, brewStates[entry.brew]),
                subtitle: joinParts(
                    entry.wasFound && labels.found,
                    entry.outageMs !== null && labels.outage(formatSpan(entry.outageMs)),
                ),
            };
    }
}

export const TimelinePanel = memo(function TimelinePanel() {
    const entries = useLive(useConnection().monitor.timeline);
    const [shown, setShown] = useState(FIRST_ROWS);

    return (
        <PanelSection title={labels.title} footer={labels.footer}>
            {entries.length === 0 && <PanelRow title={labels.empty} />}
            {entries.slice(0, shown).map((entry, index) => (
                <PanelRow
                    key={entries.length - index}
                    {...describe(entry)}
                    value={
                        <AppText variant="monoCaption" ink="secondary" align="right">
                            {formatMoment(entry.at)}
                        </AppText>
                    }
                />
            ))}
            {entries.length > shown && (
                <PanelRow
                    effect="acts"
                    title={labels.older}
                    value={<Glyph name="chevron-down" size={18} ink="faint" />}
                    onPress={() => setShown(shown + MORE_ROWS)}
                />
            )}
        </PanelSection>
    );
});

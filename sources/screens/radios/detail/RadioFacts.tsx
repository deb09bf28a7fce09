import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { useLive } from '@/hooks/useLive';
import { Age } from '@/screens/shared/Age';
import type { Issi } from '@/station/model/identity';
import type { Radio } from '@/station/model/radio';
import { words } from '@/text';
import { formatCoordinates, formatMoment } from '@/text/format';
import { useRename } from './useRename';

const labels = words.radios.detail;
const { unknown, on, off } = words.common;

export function RadioFacts({ issi, radio }: { issi: Issi; radio: Radio | null }): ReactNode {
    const go = useGo();
    const { names, callsigns, live } = useConnection();
    const ownName = useLive(names, (book) => book.radios[issi]);
    const listed = useLive(callsigns, (all) => all.get(issi));
    const position = useLive(live.positions, (all) => all.get(issi));
    const rename = useRename('radios', issi);

    return (
        <PanelSection title={labels.about}>
            <PanelRow title={words.common.name} value={ownName ?? labels.noName} onPress={rename} />
            <PanelRow
                title={labels.callsign}
                value={compact([listed?.flag, listed?.callsign]).join(' ') || unknown}
                mono
            />
            {radio && (
                <PanelRow
                    title={labels.registered}
                    value={radio.registeredAt ? formatMoment(radio.registeredAt) : unknown}
                    mono
                />
            )}
            {radio && <PanelRow title={labels.energySaving} value={radio.energySaving ? on : off} />}
            {position && (
                <PanelRow
                    title={labels.position}
                    subtitle={formatCoordinates(position)}
                    value={<Age at={position.at} />}
                />
            )}
            <PanelRow
                title={words.shell.sections.messages}
                onPress={() => go.to('Conversation', { issi: String(issi) })}
            />
        </PanelSection>
    );
}

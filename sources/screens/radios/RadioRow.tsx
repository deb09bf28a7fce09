import { compact } from 'es-toolkit';
import { memo } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Glyph } from '@/components/Glyph';
import { RowFrame } from '@/components/RowFrame';
import { ToneTag } from '@/components/ToneTag';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { talkgroupNameOf } from '@/station/core';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { SignalMeter } from './SignalMeter';

interface RadioRowProps {
    issi: Issi;
    selected: boolean;
    /** Set while several radios are being chosen. */
    checked: boolean | undefined;
    onPress(issi: Issi): void;
}

function useTalkgroupLine(issi: Issi): string {
    const connection = useConnection();
    const select = (): string => {
        const talkgroups = connection.live.radios.getState()?.get(issi)?.talkgroups ?? [];
        return joinParts(...talkgroups.map((id) => `${id} ${talkgroupNameOf(connection, id) ?? ''}`.trim()));
    };
    useLive(connection.names, select);
    useLive(connection.live.talkgroupNames, select);
    return useLive(connection.live.radios, select);
}

export const RadioRow = memo(function RadioRow({ issi, selected, checked, onPress }: RadioRowProps) {
    const { live, names, callsigns } = useConnection();
    const ownName = useLive(names, (book) => book.radios[issi]);
    const listed = useLive(callsigns, (all) => all.get(issi));
    const savesEnergy = useLive(live.radios, (radios) => radios?.get(issi)?.energySaving);
    const talkgroups = useTalkgroupLine(issi);

    return (
        <RowFrame selected={selected} checked={checked} onPress={() => onPress(issi)}>
            {checked !== undefined && (
                <Glyph
                    name={checked ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    ink={checked ? 'brand' : 'faint'}
                />
            )}
            <Column grow>
                <AppText numberOfLines={1}>
                    <AppText variant="monoStrong">{issi}</AppText>
                    {compact([' ', listed?.flag, joinParts(ownName, listed?.callsign)]).join(' ')}
                </AppText>
                <Row>
                    {savesEnergy && <ToneTag label={words.radios.energySavingTag} tone="teal" />}
                    <AppText variant="detail" ink="secondary" numberOfLines={1}>
                        {talkgroups || words.radios.noTalkgroups}
                    </AppText>
                </Row>
            </Column>
            <SignalMeter issi={issi} />
        </RowFrame>
    );
});

import { useContext, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { GlyphButton } from '@/components/GlyphButton';
import { RowFrame } from '@/components/RowFrame';
import { ToneTag } from '@/components/ToneTag';
import { ConnectionContext, useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { useRuntime } from '@/hooks/useRuntime';
import type { SavedStation } from '@/runtime/savedStation';
import { useLinkState } from '@/screens/frame/useLinkState';
import { hostAndPort } from '@/station/model/access';
import { words } from '@/text';
import { formatMoment, joinParts } from '@/text/format';
import { useSwitch } from './useSwitch';

const { picker } = words.stations;

function LinkTag(): ReactNode {
    return <ToneTag {...useLinkState(useConnection().live)} />;
}

export function SavedStationRow({
    station: { id, name, address, lastSeen, lastState },
}: {
    station: SavedStation;
}): ReactNode {
    const go = useGo();
    const { switchboard } = useRuntime();
    const isOpen = useContext(ConnectionContext)?.stationId === id;
    const open = useSwitch(async () => (isOpen ? undefined : switchboard.open(id)));

    return (
        <Row gap="none">
            <Column grow>
                <RowFrame onPress={open.run}>
                    <Column grow>
                        <Row wrap>
                            <AppText variant="bodyStrong">{name}</AppText>
                            {isOpen ? <LinkTag /> : lastState && <ToneTag label={picker.lastState[lastState]} />}
                        </Row>
                        <AppText variant="monoDetail" ink="secondary">
                            {hostAndPort(address)}
                        </AppText>
                        <AppText variant="caption" ink="secondary">
                            {lastSeen
                                ? joinParts(picker.seen(formatMoment(lastSeen.at), lastSeen.radios), lastSeen.version)
                                : picker.neverSeen}
                        </AppText>
                    </Column>
                </RowFrame>
            </Column>
            <GlyphButton
                icon="create-outline"
                ink="secondary"
                label={picker.edit(name)}
                onPress={() => go.to('EditStation', { id })}
            />
        </Row>
    );
}

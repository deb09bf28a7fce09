import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { GlyphButton } from '@/components/GlyphButton';
import { useGo } from '@/hooks/useGo';
import { useRadioName } from '@/hooks/useRadioName';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { parseIdentity } from '@/station/model/identity';
import { words } from '@/text';
import { formatRadio } from '@/text/format';
import { Conversation } from './Conversation';

export function ConversationScreen(params: { issi: string }): ReactNode {
    const go = useGo();
    const issi = parseIdentity(params.issi);
    const name = useRadioName(issi);

    if (issi === null) {
        return (
            <ScreenFrame>
                <BlankSlate
                    icon="help-circle-outline"
                    title={words.radios.detail.badIssi}
                    body={words.common.badIdentity}
                />
            </ScreenFrame>
        );
    }

    const openRadio = (
        <GlyphButton
            icon="radio-outline"
            label={words.traffic.conversation.openRadio}
            onPress={() => go.to('Radio', { issi: String(issi) })}
        />
    );
    return (
        <ScreenFrame title={formatRadio(issi, name)} actions={openRadio}>
            <Conversation issi={issi} />
        </ScreenFrame>
    );
}

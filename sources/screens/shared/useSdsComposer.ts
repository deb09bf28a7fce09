import { useState } from 'react';
import { useCapabilities } from '@/hooks/useCapabilities';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand, type StationCommand } from '@/hooks/useStationCommand';
import type { Issi } from '@/station/model/identity';
import { prepareSds, type SdsDraft } from '@/station/model/sdsText';
import { MAX_SDS_LENGTH } from '@/station/model/traffic';
import { words } from '@/text';

export interface SdsComposer {
    text: string;
    setText(text: string): void;
    counter: string;
    error: string | null;
    /** Keeps the text if the station does not take it. */
    send: StationCommand<[to: Issi]>;
}

export function describeProblem({ problem, unsupported }: SdsDraft): string | null {
    if (problem === 'tooLong') return words.radios.sds.tooLong(MAX_SDS_LENGTH);
    return problem === 'unsupported' ? words.radios.sds.unsupported(unsupported.join(' ')) : null;
}

export function counterOf({ length }: SdsDraft): string {
    return `${length}/${MAX_SDS_LENGTH}`;
}

export function useSdsComposer(onSent?: (to: Issi) => void, initialText = ''): SdsComposer {
    const { driver } = useConnection();
    const [text, setText] = useState(initialText);
    const draft = prepareSds(text, useCapabilities().sdsAlphabet);

    const command = useStationCommand(async (to: Issi) => {
        await driver.messages.send(to, draft.text);
        setText((current) => (current === text ? '' : current));
        onSent?.(to);
    });

    return {
        text,
        setText,
        counter: counterOf(draft),
        error: describeProblem(draft),
        send: { ...command, disabled: command.disabled || draft.problem !== null },
    };
}

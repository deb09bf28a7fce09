import type { UseQueryResult } from '@tanstack/react-query';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand, type StationCommand } from '@/hooks/useStationCommand';
import { useStationQuery } from '@/hooks/useStationQuery';
import type { Whitelist } from '@/station/model/whitelist';
import { editWhitelist } from '@/station/whitelist/editWhitelist';
import { MAX_ENTRIES } from '@/station/whitelist/parseIssiList';
import type { WhitelistEdit } from '@/station/whitelist/planEdit';
import { words } from '@/text';
import { questionFor } from './questionFor';

const KEY = ['whitelist'];
/** No event tells of another client's change. */
const ASK_EVERY_MS = 30_000;

/** `freshMs` spares a screen that opens often from asking each time. */
export function useWhitelist(freshMs?: number): UseQueryResult<Whitelist> {
    return useStationQuery({ key: KEY, read: ({ whitelist }) => whitelist.read(), pollMs: ASK_EVERY_MS, freshMs });
}

/** Asks first where the edit has a wider effect. */
export function useWhitelistEdit(): StationCommand<[edit: WhitelistEdit, onSaved?: () => void]> {
    const dialogs = useDialogs();
    const connection = useConnection();

    return useStationCommand(async (edit, onSaved) => {
        const outcome = await editWhitelist(connection, edit, (effects) =>
            dialogs.confirm(questionFor(connection, edit, effects)),
        ).catch((error: unknown) => {
            // The station may have acted all the same. The error does not wait for the answer.
            void connection.queries.invalidateQueries({ queryKey: KEY });
            throw error;
        });
        await connection.queries.invalidateQueries({ queryKey: KEY });

        if (outcome === 'saved' || outcome === 'unchanged') onSaved?.();
        if (outcome === 'unsaved') dialogs.toast(words.whitelist.unsaved, 'danger');
        if (outcome === 'tooMany') dialogs.toast(words.whitelist.tooMany(MAX_ENTRIES), 'danger');
    });
}

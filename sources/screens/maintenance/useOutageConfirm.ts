import { useDialogs, type Confirmation } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import type { Connection } from '@/station/connection';
import { radioNameOf, talkgroupNameOf } from '@/station/core';
import type { Call } from '@/station/model/call';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { formatTalkgroup } from '@/text/format';

const { cutCalls, cutsUpdate } = words.maintenance;

function nameCall(connection: Connection, { talkgroup, caller, peer }: Call): string {
    const nameRadio = (issi: Issi | null): string =>
        issi === null ? words.common.unknown : (radioNameOf(connection, issi) ?? String(issi));
    if (talkgroup === null) return cutCalls.between(nameRadio(caller), nameRadio(peer));
    return formatTalkgroup(talkgroup, talkgroupNameOf(connection, talkgroup));
}

function describeLosses(connection: Connection): string {
    const names = [...connection.live.calls.getState().values()].map((call) => nameCall(connection, call));
    const calls = names.length === 0 ? cutCalls.none : cutCalls.some(names.length, names.join(', '));
    return connection.restarts.updates.progress.getState()?.state === 'running' ? `${calls} ${cutsUpdate}` : calls;
}

/** Confirms something that stops the station, and names the calls that it cuts. */
export function useOutageConfirm(): (question: Confirmation) => Promise<boolean> {
    const dialogs = useDialogs();
    const connection = useConnection();
    const hasCalls = (): boolean => connection.live.calls.getState().size > 0;

    return async function confirm(question): Promise<boolean> {
        const wasWarned = hasCalls();
        const message = `${question.message}\n\n${describeLosses(connection)}`;
        if (!(await dialogs.confirm({ ...question, message, destructive: true }))) return false;
        // A call may have begun under a question that said there were none.
        return wasWarned || !hasCalls() || confirm(question);
    };
}

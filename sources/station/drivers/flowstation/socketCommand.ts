import { ANSWER_TIMEOUT_MS } from '@/station/link/http';
import type { Unsubscribe } from '@/station/model/events';
import { StationError } from '@/station/model/stationError';
import type { FlowWire } from './frames';

/** The socket's `update` is left out on purpose: it blocks real updates until the next restart. */
type SocketCommand =
    | { type: 'kick' | 'emergency_clear'; issi: number }
    | { type: 'sds'; dest_issi: number; message: string }
    | { type: 'dgna'; issi: number; gssi: number; attach: boolean; mnemonic?: string }
    | { type: 'restart' | 'shutdown' };

interface Verdict {
    confirm(): void;
    refuse(reason: string): void;
}

interface Outcome {
    /** Listens for the frame that settles the command. */
    watch(verdict: Verdict): Unsubscribe;
    /** Matches the warning that the station logs when it turns the command down. */
    refusalWarning?: RegExp;
}

/** FlowStation never replies to a socket command, so each is judged by the frames that follow it. */
export async function sendAndConfirm(wire: FlowWire, command: SocketCommand, outcome: Outcome): Promise<void> {
    const cleanUps: Unsubscribe[] = [];
    try {
        await new Promise<void>((confirm, reject) => {
            const refuse = (reason: string): void => reject(new StationError('refused', reason));
            const giveUp = (): void => reject(new StationError('noAnswer'));
            const timer = setTimeout(giveUp, ANSWER_TIMEOUT_MS);
            cleanUps.push(
                () => clearTimeout(timer),
                outcome.watch({ confirm, refuse }),
                wire.frames.on('log', ({ level, msg }) => {
                    if (level === 'WARN' && outcome.refusalWarning?.test(msg)) refuse(msg);
                }),
                wire.link.status.subscribe(({ phase }) => phase !== 'online' && giveUp()),
            );
            wire.link.send(JSON.stringify(command));
        });
    } finally {
        cleanUps.forEach((cleanUp) => cleanUp());
    }
}

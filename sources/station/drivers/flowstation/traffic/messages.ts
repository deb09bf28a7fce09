import { noop } from 'es-toolkit';
import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';
import { announcePositions } from '@/station/link/positions';
import type { Message, MessageControl } from '@/station/model/traffic';
import type { FlowWire } from '../frames';
import { trafficFrames } from '../frames/trafficFrames';
import { sendAndConfirm } from '../socketCommand';
import { wallTimeOf } from '../stationClock';
import { createOutbox, isEchoOf } from './outbox';
import { toMessage } from './sdsEntry';

/** Only the Bost fork has `delivered`. */
const logEntry = trafficFrames.sds_log.extend({ ts: z.string(), delivered: orNull(z.boolean()) });
const sdsLog = usableEntries(logEntry);

export function createMessages(wire: FlowWire, newId: () => string): MessageControl {
    const { api, clock, emit, events, frames } = wire;
    const outbox = createOutbox(wire);
    const readLog = (): Promise<z.output<typeof sdsLog>> => api.json(sdsLog, { path: '/api/sds-log' });
    let isDateChecked = false;

    function fromLog({ ts, delivered, ...entry }: z.output<typeof logEntry>): Message[] {
        const at = clock.fromStamp(ts);
        if (at === null) return [];
        const message = toMessage(entry, {
            id: newId(),
            at,
            stationTime: wallTimeOf(ts),
            isFromLog: true,
            isRoughlyDated: clock.isInDoubt(),
        });
        return [delivered === null ? message : { ...message, status: delivered ? 'delivered' : 'failed' }];
    }

    /** Only the log's stamp for a message that came live tells the station's date for certain. */
    async function checkDate(live: Message): Promise<void> {
        isDateChecked = true;
        const logged = (await readLog()).find((entry) => toMessage(entry, live).fingerprint === live.fingerprint);
        if (logged && (await clock.learnDate(logged.ts, live.at))) emit({ type: 'backlog.misdated' });
    }

    frames.on('snapshot', () => (isDateChecked = false));
    clock.onCorrected(() => (isDateChecked = false));
    frames.on('sds_log', (entry) => {
        const now = { id: newId(), at: Date.now(), stationTime: clock.wallTime(), isFromLog: false };
        const message = outbox.asTyped(toMessage(entry, now));
        if (message.direction === 'out') outbox.follow(message, entry.message_ref);
        emit({ type: 'message', message });
        announcePositions(emit, [message]);
        if (!isDateChecked) checkDate(message).catch(noop);
    });

    return {
        send(to, text) {
            outbox.noteTyped(to, text);
            return sendAndConfirm(
                wire,
                { type: 'sds', dest_issi: to, message: text },
                {
                    watch: ({ confirm }) =>
                        events.on('message', ({ message }) => {
                            if (message.status === 'sent' && isEchoOf(message, to, text)) confirm();
                        }),
                    refusalWarning: /^SDS: refusing oversized/,
                },
            );
        },
        async page() {
            const entries = await readLog();
            const messages = outbox.withFailures(entries.flatMap(fromLog).map(outbox.asTyped));
            announcePositions(emit, messages);
            return { messages, older: null };
        },
    };
}

import { minBy } from 'es-toolkit';
import type { Instant } from '@/station/model/identity';
import type { Message } from '@/station/model/traffic';

/** A message that the station gave up on. Its warning names only the two ends and how long it waited. */
export interface Drop {
    from: number;
    to: number;
    sentAt: Instant;
}

const WARNING = /^SDS: (\d+) -> (\d+) undeliverable within (\d+)s/;
const SENT_WITHIN_MS = 15_000;

export function readDrop({ level, msg, at }: { level: string; msg: string; at: Instant }): Drop | null {
    const named = level === 'WARN' ? WARNING.exec(msg) : null;
    return named && { from: Number(named[1]), to: Number(named[2]), sentAt: at - Number(named[3]) * 1000 };
}

export function findDropped(messages: Message[], { from, to, sentAt }: Drop): Message | undefined {
    const distance = ({ at }: Message): number => Math.abs(at - sentAt);
    const unsettled = messages.filter((sent) => sent.status === 'sent' && sent.from === from && sent.to === to);
    const nearest = minBy(unsettled, distance);
    return nearest && distance(nearest) <= SENT_WITHIN_MS ? nearest : undefined;
}

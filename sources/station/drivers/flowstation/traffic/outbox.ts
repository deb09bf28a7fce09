import { compact } from 'es-toolkit';
import type { Instant, Issi } from '@/station/model/identity';
import { STATION_ISSI, type Message, type MessageStatus } from '@/station/model/traffic';
import type { FlowWire } from '../frames';
import { findDropped, readDrop, type Drop } from './drops';

/** What the station's log leaves out about outgoing messages: their full text, and what became of them. */
interface Outbox {
    noteTyped(to: Issi, text: string): void;
    /** Gives the echo of a message from this app the text that was typed. */
    asTyped(message: Message): Message;
    /** Announces the message again when its status changes. */
    follow(message: Message, reference: number | null): void;
    /** Marks those that the station has warned of. */
    withFailures(messages: Message[]): Message[];
}

const REMEMBERED = 100;
const ECHO_WITHIN_MS = 30_000;

/** FlowStation's log keeps only ASCII, and the fork's tidies white space. */
const visibleAscii = (text: string): string => text.replace(/[^!-~]/g, '');

export function isEchoOf(message: Message, to: Issi, text: string): boolean {
    const isOurs = message.direction === 'out' && message.from === STATION_ISSI && message.to === to;
    return isOurs && visibleAscii(message.text) === visibleAscii(text);
}

export function createOutbox({ clock, emit, frames }: FlowWire): Outbox {
    const typed: { to: Issi; text: string; at: Instant }[] = [];
    let awaited: { message: Message; reference: number | null }[] = [];
    let drops: Drop[] = [];

    function settle(message: Message | undefined, status: MessageStatus): void {
        if (!message) return;
        awaited = awaited.filter((other) => other.message !== message);
        emit({ type: 'message', message: { ...message, status } });
    }

    frames.on('snapshot', ({ log }) => (drops = compact(clock.dateEntries(log).map(readDrop))));
    frames.on('log', (line) => {
        const drop = readDrop({ ...line, at: Date.now() });
        if (!drop) return;
        drops = [...drops, drop].slice(-REMEMBERED);
        const candidates = awaited.map(({ message }) => message);
        settle(findDropped(candidates, drop), 'failed');
    });
    frames.on('sds_report', ({ radio_issi, message_ref, delivered }) => {
        const named = awaited.findLast(
            ({ message, reference }) => message.to === radio_issi && reference === message_ref,
        );
        settle(named?.message, delivered ? 'delivered' : 'failed');
    });

    return {
        noteTyped(to, text) {
            if (typed.push({ to, text, at: Date.now() }) > REMEMBERED) typed.shift();
        },
        asTyped(message) {
            const own = typed.findLast(
                ({ to, text, at }) => Math.abs(message.at - at) < ECHO_WITHIN_MS && isEchoOf(message, to, text),
            );
            return own ? { ...message, content: 'text', text: own.text } : message;
        },
        follow(message, reference) {
            awaited = [...awaited, { message, reference }].slice(-REMEMBERED);
        },
        withFailures: (messages) =>
            drops.reduce((marked, drop) => {
                const dropped = findDropped(marked, drop);
                return marked.map((message) => (message === dropped ? { ...message, status: 'failed' } : message));
            }, messages),
    };
}

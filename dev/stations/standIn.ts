import type { Simulator } from '@/station/simulator';

export interface StandInRequest {
    method: string;
    /** With its query. */
    path: string;
    /** Names are in lower case. */
    headers: Record<string, string | undefined>;
    body: string;
}

export interface StandInReply {
    status: number;
    headers: Record<string, string | string[]>;
    body: string;
}

/** Null hangs up without a reply. */
export type Answer = StandInReply | null | Promise<StandInReply | null>;

export interface Client {
    send(text: string): void;
    /** Drops the connection with no close frame. */
    drop(): void;
}

export interface ClientListener {
    received(text: string): void;
    closed(): void;
}

/** A station's wire format, with no sockets of its own: `serve` puts it on a port, and tests call it directly. */
export interface StandIn {
    simulator: Simulator;
    answer(request: StandInRequest): Answer;
    /** Gives the refusal, or the function that takes the new client. */
    upgrade(request: StandInRequest): StandInReply | ((client: Client) => ClientListener);
}

export function json(value: unknown, status = 200): StandInReply {
    return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(value) };
}

export function plain(body: string, status = 200): StandInReply {
    return { status, headers: { 'content-type': 'text/plain' }, body };
}

export function html(body: string, status = 200): StandInReply {
    return { status, headers: { 'content-type': 'text/html; charset=utf-8' }, body };
}

export function redirect(location: string): StandInReply {
    return { status: 302, headers: { location }, body: '' };
}

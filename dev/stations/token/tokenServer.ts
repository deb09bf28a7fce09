import type { z } from 'zod';
import type { Simulator } from '@/station/simulator';
import type { Audience } from '../audience';
import { json, type Answer, type StandInReply, type StandInRequest } from '../standIn';

export interface TokenRequest extends StandInRequest {
    params: Record<string, string | undefined>;
    query: URLSearchParams;
    /** Parses the JSON body. A mismatch becomes a 400. */
    read<Body>(schema: z.ZodType<Body>): Body;
}

/** What each part of the token stand-in works with. */
export interface TokenServer {
    simulator: Simulator;
    audience: Audience;
    /** For example `POST /radios/:issi/kick`. A refusal thrown by the simulator becomes a 422. */
    route(pattern: string, answer: (request: TokenRequest) => Answer): void;
    publish(type: string, data: unknown): void;
    /** ISO 8601, by the station's own clock. */
    stamp(at: number): string;
}

export const DONE = json({ ok: true });

export function refusal(status: number, error: string): StandInReply {
    return json({ error }, status);
}

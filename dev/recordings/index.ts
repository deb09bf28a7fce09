import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface RecordedFrame {
    t_ms: number;
    conn: number;
    dir: 'in' | 'out';
    note: string;
    frame: Record<string, unknown> & { type: string };
}

export interface RecordedExchange {
    name: string;
    t_ms: number;
    setup: 'open' | 'auth' | 'public' | 'fallback';
    request: { method: string; path: string; headers: Record<string, string>; body: string | null };
    response: { status: number | null; headers: Record<string, string | string[]>; body: string | null };
}

function readLines<Line>(name: string): Line[] {
    const lines = readFileSync(path.join(__dirname, name), 'utf8').trim().split('\n');
    return lines.map((line) => JSON.parse(line) as Line);
}

export const inboundFrames = readLines<RecordedFrame>('events.jsonl').filter(({ dir }) => dir === 'in');
export const exchanges = readLines<RecordedExchange>('http.jsonl');

export function exchangeNamed(name: string): RecordedExchange {
    const exchange = exchanges.find((candidate) => candidate.name === name);
    if (!exchange) throw new Error(`No recorded exchange is named "${name}"`);
    return exchange;
}

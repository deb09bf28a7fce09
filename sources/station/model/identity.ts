import { z } from 'zod';

/** A radio's identity. */
export type Issi = number;
/** A talkgroup's identity. */
export type Gssi = number;
/** Milliseconds since 1970 by the phone's clock. Drivers convert every station time to it. */
export type Instant = number;

export const MAX_IDENTITY = 16_777_215;

export const identitySchema = z.int().min(1).max(MAX_IDENTITY);

/** Reads one ISSI or talkgroup as people type it: `2620001`, `262 0001`, `262-0001` or `2,620,001`. */
export function parseIdentity(typed: string): number | null {
    const text = typed.normalize('NFKC').trim();
    if (!/^(\d+([\s-]+\d+)*|\d{1,3}([.,'’]\d{3})+)$/.test(text)) return null;
    return identitySchema.safeParse(Number(text.replace(/\D/g, ''))).data ?? null;
}

export const DAY_MS = 86_400_000;

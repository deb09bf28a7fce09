import { identitySchema, MAX_IDENTITY } from '@/station/model/identity';
import type { Journal } from './journal';

export function secondsSince(at: number): number {
    return Math.max(0, Math.floor((Date.now() - at) / 1000));
}

/** Reads an identity from a socket command. A bad one is refused with nothing but a warning in the log. */
export function identityIn(command: Record<string, unknown>, field: string, journal: Journal): number | null {
    const parsed = identitySchema.safeParse(command[field]);
    if (parsed.success) return parsed.data;
    const complaint = `${field} ${JSON.stringify(command[field])} out of range (must be 1..=${MAX_IDENTITY})`;
    journal.write('WARN', `Dashboard: refusing ${command.type} — ${complaint}`);
    return null;
}

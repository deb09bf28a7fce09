import { difference } from 'es-toolkit';
import { z } from 'zod';
import type { Issi } from '@/station/model/identity';
import { MAX_ENTRIES, parseIssiList, type ParsedList } from '@/station/whitelist/parseIssiList';
import { words } from '@/text';

const MAX_QUOTED = 24;
const labels = words.whitelist;

function describe(parsed: Extract<ParsedList, { problem: string }>): string {
    if ('text' in parsed) {
        const { problem, text } = parsed;
        return labels.add[problem](text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text);
    }
    return parsed.problem === 'empty' ? words.common.badIdentity : labels.tooMany(MAX_ENTRIES);
}

/** Gives the ISSIs that are not listed yet. */
export function issiListSchema(listed: readonly Issi[]): z.ZodType<{ issis: Issi[] }, { issis: string }> {
    return z.object({
        issis: z.string().transform((typed, context) => {
            const parsed = parseIssiList(typed);
            const fresh = 'issis' in parsed ? difference(parsed.issis, listed) : [];
            if (fresh.length === 0) context.addIssue('issis' in parsed ? labels.add.alreadyListed : describe(parsed));
            return fresh;
        }),
    });
}

import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { MAX_PAGE_LENGTH } from '@/station/model/integrations';
import { words } from '@/text';

const labels = words.integrations.paging;

/** A page is one line, and the station refuses control characters. */
export function pageTextOf(typed: string): string {
    return typed
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
}

const names = z.string().transform((typed) => uniq(compact(typed.toLowerCase().split(/[\s,;]/))));

export const pageSchema = z
    .object({
        callsigns: names,
        groups: names,
        emergency: z.boolean(),
        text: z
            .string()
            .overwrite(pageTextOf)
            .min(1, labels.noText)
            .refine((text) => [...text].length <= MAX_PAGE_LENGTH, labels.tooLong(MAX_PAGE_LENGTH)),
    })
    .refine(({ callsigns, groups }) => callsigns.length + groups.length > 0, {
        path: ['callsigns'],
        error: labels.noRecipient,
    });

import { z } from 'zod';
import { identityField } from '@/screens/shared/identityField';
import { describeProblem } from '@/screens/shared/useSdsComposer';
import type { Capabilities } from '@/station/model/capabilities';
import { prepareSds } from '@/station/model/sdsText';
import type { NewBroadcast } from '@/station/model/traffic';
import { words } from '@/text';

export const BLANK_BROADCAST = { text: '', talkgroup: '', repeats: '3' };

const MAX_REPEATS = 999;
const labels = words.traffic.broadcasts;

const repeatsField = z
    .string()
    .trim()
    .transform((typed) => (/^\d+$/.test(typed) ? Number(typed) : 0))
    .refine((count) => count >= 1 && count <= MAX_REPEATS, labels.badRepeats(MAX_REPEATS));

export function broadcastSchema({
    broadcasts,
    sdsAlphabet,
}: Capabilities): z.ZodType<NewBroadcast, typeof BLANK_BROADCAST> {
    const text = z.string().transform((typed, context) => {
        const draft = prepareSds(typed, sdsAlphabet);
        if (draft.problem) context.addIssue(describeProblem(draft) ?? labels.noText);
        return draft.text;
    });
    const unused = z.string();
    return broadcasts === 'queue'
        ? z.object({ text, talkgroup: identityField, repeats: unused }).transform(({ repeats, ...order }) => order)
        : z.object({ text, talkgroup: unused, repeats: repeatsField }).transform(({ talkgroup, ...order }) => order);
}

import { z } from 'zod';
import { identityField } from '@/screens/shared/identityField';
import type { Capabilities } from '@/station/model/capabilities';
import type { Gssi } from '@/station/model/identity';
import type { Regroup } from '@/station/model/radio';
import { prepareSds } from '@/station/model/sdsText';
import { words } from '@/text';

export type TalkgroupEntry = Pick<Regroup, 'talkgroup' | 'name'>;

const labels = words.radios.regroup;

export function talkgroupSchema(
    held: readonly Gssi[],
    { sdsAlphabet, regroupNameLength }: Capabilities,
): z.ZodType<TalkgroupEntry, { talkgroup: string; name: string }> {
    return z.object({
        talkgroup: identityField.refine((id) => !held.includes(id), {
            error: ({ input }) => labels.duplicate(Number(input)),
        }),
        name: z.string().transform((typed, context) => {
            const { text, length, unsupported } = prepareSds(typed, sdsAlphabet);
            if (length > regroupNameLength) context.addIssue(labels.nameTooLong(regroupNameLength));
            if (unsupported.length > 0) context.addIssue(words.radios.sds.unsupported(unsupported.join(' ')));
            return text || undefined;
        }),
    });
}

import { z } from 'zod';
import { createBatchedSource } from '@/station/callsigns/batchedSource';
import type { CallsignSource } from '@/station/model/callsign';
import type { FlowWire } from './frames';

const listed = z
    .object({ cs: z.string().min(1), fl: z.string().catch('') })
    .transform(({ cs, fl }) => ({ callsign: cs, flag: fl || null }));
const notListed = z.literal('').transform(() => null);
const answers = z.record(z.string(), z.union([listed, notListed]));

export function createCallsigns({ api, lifetime }: FlowWire): CallsignSource {
    // The station does not decode the query, so the commas stay literal.
    return createBatchedSource(
        (issis) => api.json(answers, { path: `/api/callsigns?ids=${issis.join(',')}` }),
        lifetime,
    );
}

import { z } from 'zod';
import { createBatchedSource } from '@/station/callsigns/batchedSource';
import { orNull } from '@/station/link/decoding';
import type { CallsignSource } from '@/station/model/callsign';
import type { TokenWire } from './frames';

const answers = z.record(z.string(), z.object({ callsign: z.string().min(1), flag: orNull(z.string()) }).nullable());

export function createCallsigns({ api, lifetime }: TokenWire): CallsignSource {
    return createBatchedSource((issis) => api.json(answers, { path: `/callsigns?issi=${issis.join(',')}` }), lifetime);
}

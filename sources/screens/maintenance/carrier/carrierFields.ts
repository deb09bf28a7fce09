import { z } from 'zod';
import { MAX_CARRIER, type CarrierOrder } from '@/station/model/maintenance';
import { words } from '@/text';

/** Two neighbouring carriers need more than this, so a lower figure was meant in another unit. */
const LOWEST_SAMPLE_RATE_HZ = 50_000;
/** The station's filter bank divides the rate into bins of 500 Hz, four at a time. */
const SAMPLE_RATE_STEP_HZ = 2000;
const labels = words.maintenance.carrier;

/** Reads `600000`, `600 000` or `600,000`, but not a decimal. */
function parseWhole(typed: string): number | null {
    const text = typed.normalize('NFKC').trim();
    return /^(\d+|\d{1,3}([\s.,'’_]\d{3})+)$/.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

export function carrierSchema(
    main: number | undefined,
    needsSampleRate: boolean,
): z.ZodType<Omit<CarrierOrder, 'enabled'>, { number: string; sampleRateHz: string }> {
    const whole = z.string().transform(parseWhole);
    return z.object({
        number: whole
            .pipe(z.int(labels.badNumber(MAX_CARRIER)).max(MAX_CARRIER))
            .refine((number) => number !== main, labels.sameAsMain),
        sampleRateHz: needsSampleRate
            ? whole.pipe(z.int(labels.badSampleRate).min(LOWEST_SAMPLE_RATE_HZ).multipleOf(SAMPLE_RATE_STEP_HZ))
            : z.string().transform(() => undefined),
    });
}

import { valueAt } from '@/station/config/document/values';
import { SDR_TABLE } from '@/station/config/rules/frequencies';
import type { ConfigEdit, ConfigTable } from '@/station/model/config';
import { carrierNumberSchema, type CarrierOrder, type CarrierSetup } from '@/station/model/maintenance';

const NUMBER = ['cell_info', 'secondary_carrier'];
const ENABLED = ['cell_info', 'dual_carrier_enabled'];
const SAMPLE_RATE = [...SDR_TABLE, 'sample_rate'];

export function carrierSetupIn(values: ConfigTable | null): CarrierSetup {
    return {
        number: carrierNumberSchema.safeParse(valueAt(values, NUMBER)).data ?? null,
        needsSampleRate: valueAt(values, SAMPLE_RATE) === undefined,
    };
}

/** What the order leaves out stays as it is, so the number is remembered while the carrier is off. */
export function carrierEdits({ enabled, number, sampleRateHz }: CarrierOrder): ConfigEdit[] {
    return [
        { path: NUMBER, value: number },
        { path: ENABLED, value: enabled },
        { path: SAMPLE_RATE, value: sampleRateHz },
    ].filter(({ value }) => value !== undefined);
}

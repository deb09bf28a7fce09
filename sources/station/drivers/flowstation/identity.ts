import coerce from 'semver/functions/coerce';
import gte from 'semver/functions/gte';
import { z } from 'zod';
import { orNull, usableEntries } from '@/station/link/decoding';
import type { StationApi } from '@/station/link/stationApi';
import { hasFault } from '@/station/model/stationError';
import type { Carrier } from '@/station/model/status';
import { readStandby } from './standby';

/** What the socket does not say about a station, as of the sign-in. */
export interface FlowIdentity {
    version: string;
    isFork: boolean;
    wasStandingBy: boolean;
    carriers: Carrier[];
}

const system = z.object({ stack_version: z.string(), product_name: orNull(z.string()) });
const frequencies = { tx_freq_hz: orNull(z.number()), rx_freq_hz: orNull(z.number()) };
const cell = z.object({
    main_carrier: z.int(),
    carriers: orNull(usableEntries(z.object({ carrier_num: z.int(), ...frequencies }))),
    ...frequencies,
});

async function readCarriers(api: StationApi): Promise<Carrier[]> {
    try {
        const reply = await api.json(cell, { path: '/api/btsinfo' });
        // Before 0.3.8 there is one carrier and no list.
        return (reply.carriers ?? [{ ...reply, carrier_num: reply.main_carrier }]).map((carrier) => ({
            number: carrier.carrier_num,
            downlinkHz: carrier.tx_freq_hz,
            uplinkHz: carrier.rx_freq_hz,
        }));
    } catch (error) {
        if (hasFault(error, 'unsupported', 'badReply')) return [];
        throw error;
    }
}

export async function readIdentity(api: StationApi): Promise<FlowIdentity> {
    const { stack_version, product_name } = await api.json(system, { path: '/api/system' });
    const isFork = product_name !== null;
    const [carriers, wasStandingBy] = await Promise.all([readCarriers(api), isFork && readStandby(api)]);
    return { version: stack_version, isFork, wasStandingBy, carriers };
}

/** Whether the station has what this FlowStation release brought. The fork has all of it, under its own numbers. */
export function hasRelease(identity: FlowIdentity | null, release: string): boolean {
    const version = coerce(identity?.version);
    return !version || Boolean(identity?.isFork) || gte(version, release);
}

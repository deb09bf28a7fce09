import type { NetworkStationKind } from '@/station/model/driver';
import { flowstation } from './flowstation';
import { token } from './token';

/** The kinds of station that can be added, in the order in which an address is tried against them. */
export const NETWORK_KINDS = { flowstation, token } satisfies Record<string, NetworkStationKind>;

export type KindName = keyof typeof NETWORK_KINDS;

export const KIND_NAMES = Object.keys(NETWORK_KINDS) as KindName[];

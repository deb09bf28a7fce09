import type { SimulatedConfigOptions } from '@/station/simulator/config';
import type { FlowServer } from '../flowServer';
import type { Login } from '../gate';

export function flowConfigOptions(_login: Login | null): SimulatedConfigOptions {
    return {};
}

export function serveConfig(_server: FlowServer): void {}

import type { FlowServer } from '../flowServer';

export function serveMaintenance(_server: FlowServer): void {}

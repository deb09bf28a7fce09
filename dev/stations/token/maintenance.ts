import type { TokenServer } from './tokenServer';

export function serveMaintenance(_server: TokenServer): void {}

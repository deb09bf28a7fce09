import type { TokenServer } from './tokenServer';

export function serveInstruments(_server: TokenServer): void {}

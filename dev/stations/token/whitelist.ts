import type { TokenServer } from './tokenServer';

export function serveWhitelist(_server: TokenServer): void {}

import type { TokenServer } from './tokenServer';

export function serveIntegrations(_server: TokenServer): void {}

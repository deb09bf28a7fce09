import type { TokenServer } from './tokenServer';

export function serveConfig(_server: TokenServer): void {}

export const SCHEMA_VERSION = '1.0.0';

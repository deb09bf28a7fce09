import type { FlowServer } from '../flowServer';

export function serveWhitelist(_server: FlowServer): void {}

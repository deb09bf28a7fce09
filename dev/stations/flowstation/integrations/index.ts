import type { FlowServer } from '../flowServer';

export function serveIntegrations(_server: FlowServer): void {}

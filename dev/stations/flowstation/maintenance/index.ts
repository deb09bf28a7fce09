import type { FlowServer } from '../flowServer';

export function serveMaintenance({ command, simulator: { maintenance } }: FlowServer): void {
    command('restart', maintenance.restart);
}

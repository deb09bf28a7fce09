import { DONE, type TokenServer } from './tokenServer';

export function serveMaintenance({ route, simulator: { maintenance } }: TokenServer): void {
    route('POST /restart', () => {
        maintenance.restart();
        return DONE;
    });
}

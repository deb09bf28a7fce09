import type { MaintenanceControl } from '@/station/model/maintenance';
import type { TokenWire } from '../frames';

export function createMaintenance(_wire: TokenWire): MaintenanceControl {
    return {};
}

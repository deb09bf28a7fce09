import type { ConfigControl } from '@/station/model/config';
import type { MaintenanceControl } from '@/station/model/maintenance';
import type { FlowWire } from '../frames';

export function createMaintenance(_wire: FlowWire, _config: ConfigControl): MaintenanceControl {
    return {};
}

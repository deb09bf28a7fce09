import type { MaintenanceControl } from '@/station/model/maintenance';
import type { TokenWire } from '../frames';

export function createMaintenance({ api }: TokenWire): MaintenanceControl {
    return { restart: async () => void (await api.text({ method: 'POST', path: '/restart' })) };
}

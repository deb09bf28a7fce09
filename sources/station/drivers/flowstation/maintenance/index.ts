import type { ConfigControl } from '@/station/model/config';
import type { MaintenanceControl } from '@/station/model/maintenance';
import type { FlowWire } from '../frames';
import { sendAndConfirm } from '../socketCommand';

function stopService(wire: FlowWire, type: 'restart' | 'shutdown'): Promise<void> {
    const announcement = `Service control: scheduling ${type}`;
    return sendAndConfirm(
        wire,
        { type },
        { watch: ({ confirm }) => wire.frames.on('log', ({ msg }) => msg.startsWith(announcement) && confirm()) },
    );
}

export function createMaintenance(wire: FlowWire, _config: ConfigControl): MaintenanceControl {
    return { restart: () => stopService(wire, 'restart') };
}

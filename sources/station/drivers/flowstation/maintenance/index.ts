import type { ConfigControl } from '@/station/model/config';
import type { MaintenanceControl } from '@/station/model/maintenance';
import type { FlowWire } from '../frames';
import { hasRelease } from '../identity';
import { sendAndConfirm } from '../socketCommand';
import { createBrightness } from './brightness';
import { createCarrierSwitch } from './carrierSwitch';
import { createUpdates } from './updates';

function stopService(wire: FlowWire, type: 'restart' | 'shutdown'): Promise<void> {
    const announcement = `Service control: scheduling ${type}`;
    return sendAndConfirm(
        wire,
        { type },
        { watch: ({ confirm }) => wire.frames.on('log', ({ msg }) => msg.startsWith(announcement) && confirm()) },
    );
}

export function createMaintenance(wire: FlowWire, config: ConfigControl): MaintenanceControl {
    const restart = (): Promise<void> => stopService(wire, 'restart');
    return {
        abilities: () => ({
            shutdown: wire.identity()?.isFork ? 'standby' : 'stopsSoftware',
            secondaryCarrier: hasRelease(wire.identity(), '0.3.8'),
        }),
        restart,
        shutDown: () => stopService(wire, 'shutdown'),
        ...createUpdates(wire),
        ...createBrightness(wire),
        ...createCarrierSwitch(wire, config, restart),
    };
}

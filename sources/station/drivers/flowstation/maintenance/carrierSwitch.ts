import { carrierEdits, carrierSetupIn } from '@/station/maintenance/carrierKeys';
import { ConfigError, type ConfigControl } from '@/station/model/config';
import type { CarrierOrder, MaintenanceControl } from '@/station/model/maintenance';
import { StationError } from '@/station/model/stationError';
import type { FlowWire } from '../frames';

export function createCarrierSwitch(
    wire: FlowWire,
    config: ConfigControl,
    restart: () => Promise<void>,
): Pick<MaintenanceControl, 'readCarrierSetup' | 'switchCarrier'> {
    /**
     * The station takes a row such as `[0, 90],` for a table header, and then refuses its own edit. Gives false for
     * that refusal, after which nothing has changed.
     */
    async function askStation({ enabled, number }: CarrierOrder): Promise<boolean> {
        try {
            const json = { enabled, secondary_carrier: number };
            await wire.api.text({ method: 'POST', path: '/api/dualcarrier', json });
            return true;
        } catch (error) {
            if (error instanceof StationError && error.detail?.includes('config does not parse')) return false;
            throw error;
        }
    }

    return {
        // From the file itself, because the station's own route misses keys below such a row.
        async readCarrierSetup() {
            const { values } = await config.read();
            if (!values) throw new ConfigError({ kind: 'brokenOnStation' });
            const setup = carrierSetupIn(values);
            // The fork picks a sample rate by itself.
            return wire.identity()?.isFork ? { ...setup, needsSampleRate: false } : setup;
        },
        async switchCarrier(order) {
            if (order.sampleRateHz === undefined && (await askStation(order))) return;
            await config.change(() => carrierEdits(order));
            await restart();
        },
    };
}

import { z } from 'zod';
import { orNull, parseJson } from '@/station/link/decoding';
import { MAX_CARRIER } from '@/station/model/maintenance';
import { json, plain } from '../../standIn';
import type { FlowServer } from '../flowServer';
import { readLine, writeLine } from '../lineWriter';

const RESTART_AFTER_MS = 2000;
const order = z.object({ enabled: z.boolean(), secondary_carrier: orNull(z.int().min(0)) });

export function serveDualCarrier({ route, simulator: { config, maintenance, status } }: FlowServer): void {
    function storedNumber(): number | null {
        const stored = readLine(config.text, 'cell_info', 'secondary_carrier');
        return stored ? Number(stored) : null;
    }

    route('GET /api/dualcarrier', () => {
        const { carriers } = status.current();
        const enabled = (readLine(config.text, 'cell_info', 'dual_carrier_enabled') ?? 'true') === 'true';
        return json({
            active: enabled && storedNumber() !== null,
            enabled,
            main_carrier: carriers[0]?.number,
            running_active: carriers.length > 1,
            secondary_carrier: storedNumber(),
        });
    });

    route('POST /api/dualcarrier', ({ body }) => {
        const { data } = order.safeParse(parseJson(body));
        if (!data) return plain("missing boolean field 'enabled'", 400);

        let text = writeLine(config.text, 'cell_info', 'dual_carrier_enabled', String(data.enabled));
        if (data.enabled) {
            const number = data.secondary_carrier ?? storedNumber();
            if (number === null) {
                return plain('enabling dual carrier needs a secondary_carrier number (none configured yet)', 400);
            }
            if (number > MAX_CARRIER) return plain('secondary_carrier must be in 0..3999', 400);
            text = writeLine(text, 'cell_info', 'secondary_carrier', String(number));
        }

        const verdict = config.verdictOn(text);
        if (verdict) return plain(`resulting config ${verdict.stage}: ${verdict.reason}`, 400);
        config.text = text;
        maintenance.restart(RESTART_AFTER_MS);
        const state = data.enabled ? 'enabled' : 'disabled';
        return plain(`Dual carrier ${state}; the base station is restarting to apply it.`);
    });
}

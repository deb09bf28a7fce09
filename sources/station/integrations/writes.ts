import type { Connection } from '@/station/connection';
import type { ConfigTable } from '@/station/model/config';
import type { IntegrationKind, SaveOutcome } from '@/station/model/integrations';

export const BOT_EMERGENCY_KEY = ['emergency', 'telegram_alert'] as const;

type Station = Pick<Connection, 'driver' | 'configs'>;

export async function saveIntegration(
    { driver, configs }: Station,
    kind: IntegrationKind,
    changes: ConfigTable,
): Promise<SaveOutcome> {
    await configs.keepCopy('integration');
    return driver.integrations.save(kind, changes);
}

/** Takes effect at the next restart. Once the table exists, emergencies also last their usual 30 s. */
export async function sendEmergenciesToBot({ driver, configs }: Station): Promise<void> {
    await configs.keepCopy('integration');
    await driver.config.change(() => [{ path: BOT_EMERGENCY_KEY, value: true }]);
}

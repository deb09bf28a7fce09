import dayjs from 'dayjs';
import { deburr } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '@/station/link/decoding';
import { ConfigError, type StationConfig } from '@/station/model/config';
import { exposureOf, type Exposure } from '../document/secrets';

const FORMAT = 'tetrode-backup';
const VERSION = 1;
const FORMAT_FIELD = new RegExp(`"format"\\s*:\\s*"${FORMAT}"`);
const envelope = z.object({ version: z.number(), config: z.unknown().optional() });

export interface Backup {
    file: { name: string; mimeType: string; text: string };
    secrets: Exposure;
}

/** The config is wrapped, so that nobody copies a text with masks in it straight onto a station. */
export function makeBackup({ syntax, schemaVersion, text }: StationConfig, station: string): Backup {
    const now = dayjs();
    const secrets = exposureOf(text);
    const facts = { format: FORMAT, version: VERSION, createdAt: now.toISOString(), station, syntax, schemaVersion };
    const nameParts =
        deburr(station)
            .toLowerCase()
            .match(/[a-z\d]+/g) ?? [];
    return {
        secrets,
        file: {
            name: `${[...nameParts, 'config', now.format('YYYY-MM-DD-HHmm')].join('-')}.json`,
            mimeType: 'application/json',
            text: `${JSON.stringify({ ...facts, secrets, config: text }, null, 2)}\n`,
        },
    };
}

/** The config inside a backup, or null for a text that is not one. */
export function unwrapBackup(text: string): string | null {
    if (!text.trimStart().startsWith('{') || !FORMAT_FIELD.test(text)) return null;
    const backup = envelope.safeParse(parseJson(text)).data;
    if (backup && backup.version > VERSION) throw new ConfigError({ kind: 'newerBackup' });
    if (typeof backup?.config !== 'string') throw new ConfigError({ kind: 'damagedBackup' });
    return backup.config;
}

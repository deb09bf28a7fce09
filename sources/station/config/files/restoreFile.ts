import { attempt, uniqBy } from 'es-toolkit';
import { ConfigError, type StationConfig } from '@/station/model/config';
import { requireFit } from '../rules/fit';
import { isArchive, MAX_ARCHIVE_BYTES, unpackConfigs, type Unpacked } from './archive';
import { unwrapBackup } from './backup';

interface RestoreFile {
    name: string;
    size: number;
    read(): Promise<Uint8Array>;
}

function configIn(bytes: Uint8Array, present: StationConfig): string {
    const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    if (text === null || text.includes('\0')) throw new ConfigError({ kind: 'notText' });
    if (!text.trim()) throw new ConfigError({ kind: 'emptyFile' });
    const config = unwrapBackup(text) ?? text.replace(/\r+\n?/g, '\n');
    requireFit(config, present);
    return config;
}

function onlyConfigAmong(files: readonly Unpacked[], present: StationConfig): string {
    const tried = files.map(({ name, bytes }) => {
        const [error, text] = attempt(() => configIn(bytes, present));
        return { name, error, text };
    });
    const usable = uniqBy(
        tried.filter(({ error }) => !error),
        ({ text }) => text,
    );
    if (usable.length > 1) throw new ConfigError({ kind: 'severalConfigs', names: usable.map(({ name }) => name) });
    if (usable[0]?.text) return usable[0].text;
    throw tried[0]?.error ?? new ConfigError({ kind: 'noConfigInArchive' });
}

/** Reads a backup, a bare config or a ZIP that holds one. Rejects with a `ConfigError` unless it fits the station. */
export async function readRestoreFile(file: RestoreFile, present: StationConfig): Promise<string> {
    if (file.size > MAX_ARCHIVE_BYTES) {
        throw new ConfigError({ kind: 'tooLarge', what: /\.zip$/i.test(file.name) ? 'archive' : 'config' });
    }
    const bytes = await file.read();
    return isArchive(bytes) ? onlyConfigAmong(await unpackConfigs(bytes), present) : configIn(bytes, present);
}

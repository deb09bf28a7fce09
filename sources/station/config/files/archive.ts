import JSZip from 'jszip';
import { ConfigError } from '@/station/model/config';

export const MAX_ARCHIVE_BYTES = 5_000_000;
const MAX_ENTRIES = 1000;

// Hidden files include the `._` twins that macOS adds to an archive.
const CONFIG_NAME = /(^|[/\\])[^./\\][^/\\]*\.(toml|json)$/i;

export interface Unpacked {
    name: string;
    bytes: Uint8Array;
}

/** JSZip documents this method, but leaves it out of its types. */
interface StreamedEntry extends JSZip.JSZipObject {
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

const tooLarge = (): ConfigError => new ConfigError({ kind: 'tooLarge', what: 'archive' });

export function isArchive(bytes: Uint8Array): boolean {
    return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? Infinity) <= 7;
}

/** Counts while it unpacks, because the size that an archive states can be false. */
function measure(entry: JSZip.JSZipObject, allowance: number): Promise<number> {
    return new Promise((resolve, reject) => {
        const stream = (entry as StreamedEntry).internalStream('uint8array');
        let size = 0;
        stream.on('data', (chunk) => {
            size += chunk.length;
            if (size <= allowance) return;
            stream.pause();
            reject(tooLarge());
        });
        stream.on('error', reject);
        stream.on('end', () => resolve(size)).resume();
    });
}

async function unpack(bytes: Uint8Array): Promise<Unpacked[]> {
    const entries = (await JSZip.loadAsync(bytes)).filter((_, { dir }) => !dir);
    if (entries.length > MAX_ENTRIES) throw tooLarge();
    let allowance = MAX_ARCHIVE_BYTES;
    for (const entry of entries) allowance -= await measure(entry, allowance);

    // Checking the sums unpacks everything, so it has to wait until the size is known.
    const configs = (await JSZip.loadAsync(bytes, { checkCRC32: true })).file(CONFIG_NAME);
    return Promise.all(configs.map(async (entry) => ({ name: entry.name, bytes: await entry.async('uint8array') })));
}

/** The TOML and JSON files in a ZIP, at any depth. */
export function unpackConfigs(bytes: Uint8Array): Promise<Unpacked[]> {
    return unpack(bytes).catch((error: unknown) => {
        throw error instanceof ConfigError ? error : new ConfigError({ kind: 'damagedArchive' });
    });
}

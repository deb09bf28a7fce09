import { attempt, once } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from '@/runtime/services';

/** Android's share sheet returns before the chosen app has read the file. On iOS it returns after. */
const READING_TIME_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

const discard = (entry: File | Directory): void => void attempt(() => entry.delete());

/** A backup holds the station's secrets, so no copy of a file is left behind. */
export function createDeviceFiles(): Files {
    const outbox = new Directory(Paths.cache, 'outbox');
    discard(outbox);
    let shares = 0;

    return {
        async share({ name, mimeType, text }) {
            const folder = new Directory(outbox, String(++shares));
            try {
                const file = new File(folder, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
                file.create({ intermediates: true, overwrite: true });
                file.write(text);
                await shareAsync(file.uri, { mimeType });
            } finally {
                setTimeout(() => discard(folder), READING_TIME_MS);
            }
        },
        async pick() {
            const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
            if (!asset) return null;
            const file = new File(asset.uri);
            // iOS always hands over a copy. Android hands over the operator's own file.
            const read = once(() => file.bytes().finally(() => Platform.OS === 'ios' && discard(file)));
            return { name: asset.name, size: asset.size ?? file.size, read };
        },
    };
}

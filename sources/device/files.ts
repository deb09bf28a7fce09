import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '@/runtime/services';

export const deviceFiles: Files = {
    async share({ name, mimeType, text }) {
        const file = new File(Paths.cache, name);
        file.create({ overwrite: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType });
    },
    async pick() {
        const asset = (await getDocumentAsync()).assets?.[0];
        if (!asset) return null;
        const file = new File(asset.uri);
        return { name: asset.name, size: file.size, read: () => file.bytes() };
    },
};

import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '@/runtime/services';

export const browserFiles: Files = {
    async share({ name, mimeType, text }) {
        const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        URL.revokeObjectURL(href);
    },
    async pick() {
        const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
        return file
            ? { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
            : null;
    },
};

import dayjs from 'dayjs';
import { useDialogs } from '@/dialogs';
import { useAction, type Action } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { words } from '@/text';

interface Export<Item> {
    name: string;
    format: keyof typeof MIME_TYPES;
    read(): readonly Item[] | Promise<readonly Item[]>;
    write(items: readonly Item[]): string;
}

const MIME_TYPES = { csv: 'text/csv', txt: 'text/plain' };

export function useExport<Item>({ name, format, read, write }: Export<Item>): Action<[]> {
    const { files } = useRuntime().services;
    const dialogs = useDialogs();
    return useAction(async () => {
        const items = await read();
        if (items.length === 0) return dialogs.toast(words.traffic.nothingToExport, 'neutral');
        await files.share({
            name: `tetrode-${name}-${dayjs().format('YYYY-MM-DD-HHmm')}.${format}`,
            mimeType: MIME_TYPES[format],
            text: write(items),
        });
    });
}

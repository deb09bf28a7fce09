import { memo } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PageBar } from '@/components/PageScroll';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { words } from '@/text';

export const StorageNotice = memo(function StorageNotice({ wide }: { wide?: boolean }) {
    const { storageProblem, dismissStorageProblem } = useRuntime();
    const fault = useLive(storageProblem, (problem) => problem?.fault);
    if (!fault) return null;

    return (
        <PageBar wide={wide}>
            <NoticeStrip
                tone="warning"
                title={words.shell.storageProblem}
                body={words.faults.storage[fault]}
                action={{ label: words.common.dismiss, onPress: dismissStorageProblem }}
            />
        </PageBar>
    );
});

import { useDialogs } from '@/dialogs';
import { describeError } from '@/hooks/describeError';
import { useConnection } from '@/hooks/useConnection';
import { MAX_NAME_LENGTH, type NameBook } from '@/station/ownNames';
import { words } from '@/text';

const { naming } = words.radios;

export function useRename(of: keyof NameBook, id: number): () => void {
    const dialogs = useDialogs();
    const { names } = useConnection();
    return () =>
        void dialogs.prompt({
            title: of === 'radios' ? naming.radio(id) : naming.talkgroup(id),
            message: naming.message,
            label: words.common.name,
            initial: names.getState()[of][id],
            action: words.common.save,
            maxLength: MAX_NAME_LENGTH,
            submit: (name) => names.rename(of, id, name).then(() => null, describeError),
        });
}

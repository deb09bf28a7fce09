import { useDialogs } from '@/dialogs';
import { describeError } from '@/hooks/describeError';
import { MAX_PROFILE_NAME_LENGTH } from '@/station/config/kept/profiles';
import { words } from '@/text';

interface NameRequest {
    title: string;
    action: string;
    message?: string;
    initial?: string;
    save(name: string): Promise<void>;
}

export function useNamePrompt(): (request: NameRequest) => void {
    const dialogs = useDialogs();
    return ({ save, ...wording }) =>
        void dialogs.prompt({
            ...wording,
            label: words.common.name,
            maxLength: MAX_PROFILE_NAME_LENGTH,
            submit: (name) => save(name).then(() => null, describeError),
        });
}

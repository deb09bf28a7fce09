import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '@/dialogs';
import { words } from '@/text';

/** Asks before the screen is left with unsaved edits. */
export function useLeaveGuard(hasEdits: boolean): void {
    const navigation = useNavigation();
    const dialogs = useDialogs();
    usePreventRemove(hasEdits, async ({ data }) => {
        if (await dialogs.confirm({ ...words.common.discard, destructive: true })) navigation.dispatch(data.action);
    });
}

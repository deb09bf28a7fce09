import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '@/dialogs';

/** Asks before the screen is left with unsaved edits. */
export function useLeaveGuard(hasEdits: boolean): void {
    const navigation = useNavigation();
    const dialogs = useDialogs();
    usePreventRemove(hasEdits, async ({ data }) => {
        if (await dialogs.confirmDiscard()) navigation.dispatch(data.action);
    });
}

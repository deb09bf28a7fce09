export { useDialogs, type Confirmation, type Dialogs } from './dialogs';
export { useSheetDraft } from './useSheetDraft';

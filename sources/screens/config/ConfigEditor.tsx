import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { SegmentStrip } from '@/components/SegmentStrip';
import { useDialogs } from '@/dialogs';
import { useAction } from '@/hooks/useAction';
import { useStationCommand } from '@/hooks/useStationCommand';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { createDraft, mistypedIn } from '@/station/config/form/draft';
import type { StationConfig } from '@/station/model/config';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import { ApplyBar } from './ApplyBar';
import { describeObjection, titleOfKey } from './describe';
import { DraftKeeper } from './DraftKeeper';
import { ConfigForm, type Place } from './form/ConfigForm';
import { useReview } from './review/useReview';
import { TextEditor } from './TextEditor';
import { DraftContext } from './useDraft';

interface ConfigEditorProps {
    stored: StationConfig;
    /** Says so when `stored` could not be renewed. */
    notice: ReactNode;
}

const labels = words.config;

export function ConfigEditor({ stored, notice }: ConfigEditorProps): ReactNode {
    const dialogs = useDialogs();
    const review = useReview();
    const [draft] = useState(() => createDraft(stored));
    const [place, setPlace] = useState<Place>({ section: 'cell_info', query: '' });
    const view = useStore(draft, ({ form }) => (form ? 'form' : 'text'));

    function isTypedRight(): boolean {
        const [entry] = mistypedIn(draft.getState());
        if (!entry?.objection) return true;
        setPlace({ section: entry.path.length > 1 ? String(entry.path[0]) : '', query: '' });
        dialogs.toast(labels.mendFirst(titleOfKey(entry.path), describeObjection(entry.objection)), 'danger');
        return false;
    }

    const show = useAction(async (wanted: typeof view) => {
        if (wanted === 'form') draft.showForm();
        else if (isTypedRight()) draft.showText();
    });
    const apply = useStationCommand(async () => {
        if (!isTypedRight()) return;
        await review({
            title: labels.review.title,
            action: labels.apply,
            propose: () => ({ reason: 'apply', text: draft.toText(), base: draft.getState().base }),
            onSent: draft.startOver,
        });
    });

    const views = (
        <View style={styles.views}>
            <SegmentStrip asTabs label={labels.view} choices={labels.views} value={view} onChange={show.run} />
        </View>
    );
    return (
        <DraftContext value={draft}>
            <DraftKeeper stored={stored} />
            <ScreenFrame wide actions={views}>
                {view === 'form' ? (
                    <ConfigForm place={place} onMove={setPlace} notice={notice} />
                ) : (
                    <TextEditor notice={notice} />
                )}
                <ApplyBar apply={apply} onDiscard={() => draft.startOver(stored)} />
            </ScreenFrame>
        </DraftContext>
    );
}

const styles = StyleSheet.create({
    views: { minWidth: 116, marginRight: space.xs },
});

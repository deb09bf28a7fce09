import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PageBar } from '@/components/PageScroll';
import { EditBar } from '@/screens/shared/EditBar';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import type { SettingsEditor } from './useSettingsForm';

const labels = words.integrations.form;

/** Appears with the first edit, and is also where a save that only half worked says so. */
export function SaveBar({ editor }: { editor: SettingsEditor }): ReactNode {
    const { hasEdits, caveat, dismissCaveat, save, discard } = editor;
    return (
        <>
            {caveat && (
                <PageBar>
                    <View style={styles.caveat(hasEdits)}>
                        <NoticeStrip
                            tone="warning"
                            {...labels[caveat]}
                            action={{ label: words.common.dismiss, onPress: dismissCaveat }}
                        />
                    </View>
                </PageBar>
            )}
            {hasEdits && (
                <EditBar
                    hasEdits
                    summary={labels.unsaved}
                    sendLabel={words.common.save}
                    send={save}
                    onDiscard={discard}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create((_theme, runtime) => ({
    caveat: (isOverBar: boolean) => ({ paddingTop: space.sm, paddingBottom: isOverBar ? 0 : runtime.insets.bottom }),
}));

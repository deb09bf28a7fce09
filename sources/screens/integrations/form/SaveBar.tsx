import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Row } from '@/components/Flex';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PageBar } from '@/components/PageScroll';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import type { SettingsEditor } from './useSettingsForm';

const labels = words.integrations.form;

/** Stays in sight under a long form, and is also where a save that only half worked says so. */
export function SaveBar({ editor }: { editor: SettingsEditor }): ReactNode {
    const { hasEdits, caveat, dismissCaveat, save, discard } = editor;
    if (!hasEdits && !caveat) return null;

    return (
        <View style={styles.bar}>
            <PageBar>
                {caveat && (
                    <NoticeStrip
                        tone="warning"
                        {...labels[caveat]}
                        action={{ label: words.common.dismiss, onPress: dismissCaveat }}
                    />
                )}
                {hasEdits && (
                    <Row>
                        <CapsuleButton grow look="card" label={labels.discard} disabled={save.busy} onPress={discard} />
                        <CapsuleButton
                            grow
                            label={words.common.save}
                            busy={save.busy}
                            disabled={save.disabled}
                            onPress={save.run}
                        />
                    </Row>
                )}
            </PageBar>
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        paddingTop: space.sm,
        paddingBottom: runtime.insets.bottom,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: theme.colors.divider,
    },
}));

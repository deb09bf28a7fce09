import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { BareInput } from '@/components/BareInput';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column, Row } from '@/components/Flex';
import { PageBar } from '@/components/PageScroll';
import { useConnection } from '@/hooks/useConnection';
import { useSdsComposer } from '@/screens/shared/useSdsComposer';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { radius, space } from '@/theme/metrics';

const labels = words.radios.sds;

export function Composer({ to, onSent }: { to: Issi; onSent(): void }): ReactNode {
    const { drafts } = useConnection().traffic;
    const { text, setText, counter, error, send } = useSdsComposer(() => {
        // The station may confirm after the conversation has been left.
        drafts.delete(to);
        onSent();
    }, drafts.get(to));

    useEffect(() => void drafts.set(to, text), [drafts, to, text]);

    return (
        <PageBar>
            <View style={styles.card}>
                <Row>
                    <BareInput
                        prose
                        multiline
                        label={labels.message}
                        placeholder={labels.message}
                        value={text}
                        onChangeText={setText}
                        style={styles.input}
                    />
                </Row>
                <Row style={styles.controls}>
                    <Column grow>
                        <AppText aria-live="polite" variant="caption" ink="danger">
                            {error}
                        </AppText>
                    </Column>
                    <AppText variant="monoCaption" ink={error ? 'danger' : 'secondary'}>
                        {counter}
                    </AppText>
                    <CapsuleButton
                        small
                        label={labels.send}
                        busy={send.busy}
                        disabled={send.disabled}
                        onPress={() => send.run(to)}
                    />
                </Row>
            </View>
        </PageBar>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    card: {
        marginTop: space.sm,
        marginBottom: Math.max(space.sm, runtime.insets.bottom),
        borderRadius: radius.dialog,
        backgroundColor: theme.colors.card,
    },
    input: { maxHeight: 132, textAlignVertical: 'top', _web: { fieldSizing: 'content' } },
    controls: { paddingLeft: space.md, paddingRight: space.sm, paddingBottom: space.xs },
}));

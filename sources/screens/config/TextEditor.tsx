import { attempt, debounce } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { BareInput } from '@/components/BareInput';
import { NoticeStrip } from '@/components/NoticeStrip';
import { describeError } from '@/hooks/describeError';
import { useLive } from '@/hooks/useLive';
import { parseConfig } from '@/station/config/document';
import { withoutSecrets } from '@/station/config/document/secrets';
import type { DraftState } from '@/station/config/form/draft';
import { ConfigError } from '@/station/model/config';
import { words } from '@/text';
import { radius, size, space } from '@/theme/metrics';
import { typography } from '@/theme/typography';
import { ConfigTools } from './ConfigTools';
import { useDraft } from './useDraft';

const labels = words.config;
const CHECK_AFTER_MS = 600;
const FILL = { flex: 1 };

function check({ base: { syntax }, text }: DraftState): { parses: boolean; summary: string; excerpt?: string } {
    const [error] = attempt(() => parseConfig({ syntax, text }));
    if (!error) return { parses: true, summary: labels.textParses(syntax, text.trimEnd().split('\n').length) };
    const line = error instanceof ConfigError && error.fault.kind === 'syntax' ? error.fault.line : null;
    const excerpt = line ? withoutSecrets({ syntax, text }).text.split('\n')[line - 1] : undefined;
    return { parses: false, summary: describeError(error), excerpt };
}

/** Parses only once the typing pauses. */
function SyntaxCheck(): ReactNode {
    const draft = useDraft();
    const [{ parses, summary, excerpt }, setResult] = useState(() => check(draft.getState()));
    useEffect(() => {
        const checkSoon = debounce((state: DraftState) => setResult(check(state)), CHECK_AFTER_MS);
        const unsubscribe = draft.subscribe(checkSoon);
        return () => {
            unsubscribe();
            checkSoon.cancel();
        };
    }, [draft]);

    return (
        <View aria-live="polite">
            <AppText variant="caption" ink={parses ? 'secondary' : 'danger'}>
                {summary}
            </AppText>
            {Boolean(excerpt) && (
                <AppText variant="monoCaption" ink="secondary" numberOfLines={1}>
                    {excerpt}
                </AppText>
            )}
        </View>
    );
}

function TextArea(): ReactNode {
    const draft = useDraft();
    const text = useLive(draft, (state) => state.text);
    // This keyboard has no smart punctuation, which would turn the quotes of a string into curly ones.
    return (
        <BareInput
            multiline
            keyboardType="ascii-capable"
            label={labels.textLabel}
            value={text}
            onChangeText={draft.typeText}
            style={styles.text}
        />
    );
}

export function TextEditor({ notice }: { notice: ReactNode }): ReactNode {
    const isBroken = useLive(useDraft(), ({ base }) => base.values === null);
    return (
        <KeyboardAvoidingView behavior="padding" automaticOffset keyboardVerticalOffset={size.editBar} style={FILL}>
            <View style={styles.page}>
                {notice}
                {isBroken && <ConfigTools />}
                {isBroken && <NoticeStrip tone="danger" {...labels.broken} />}
                <View style={styles.sheet}>
                    <TextArea />
                </View>
                <SyntaxCheck />
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create((theme) => ({
    page: { flex: 1, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
    sheet: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: theme.colors.card },
    text: { ...typography.monoDetail, textAlignVertical: 'top' },
}));

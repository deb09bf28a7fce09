import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { words } from '@/text';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Glyph } from './Glyph';
import { Spinner } from './Spinner';

export interface Step {
    title: string;
    detail?: string;
    state: 'waiting' | 'running' | 'done' | 'failed';
}

const MARKS: Record<Step['state'], ReactNode> = {
    waiting: <Glyph name="ellipse-outline" size={22} ink="faint" />,
    running: <Spinner />,
    done: <Glyph name="checkmark-circle" size={22} ink="good" />,
    failed: <Glyph name="close-circle" size={22} ink="danger" />,
};

export function StepLadder({ steps }: { steps: readonly Step[] }): ReactNode {
    return (
        <Column role="list" aria-live="polite" gap="md">
            {steps.map(({ title, detail, state }) => (
                <Row key={title} role="listitem" gap="md" align="flex-start">
                    <View accessible role="img" aria-label={words.common.steps[state]} style={styles.mark}>
                        {MARKS[state]}
                    </View>
                    <Column grow>
                        <AppText ink={state === 'waiting' ? 'secondary' : 'text'}>{title}</AppText>
                        {Boolean(detail) && (
                            <AppText variant="detail" ink={state === 'failed' ? 'danger' : 'secondary'}>
                                {detail}
                            </AppText>
                        )}
                    </Column>
                </Row>
            ))}
        </Column>
    );
}

const styles = StyleSheet.create({
    mark: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { CapsuleButton, type CapsuleButtonProps } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import { Overlay } from './Overlay';

interface AlertCardProps {
    title: string;
    message?: string;
    cancel?: string;
    action: CapsuleButtonProps;
    onCancel(): void;
    children?: ReactNode;
}

export function AlertCard({ title, message, cancel, action, onCancel, children }: AlertCardProps): ReactNode {
    return (
        <Overlay label={title} shape="alert" onDismiss={onCancel}>
            <Column gap="sm">
                <AppText role="heading" variant="heading">
                    {title}
                </AppText>
                {message !== undefined && (
                    <AppText variant="detail" ink="secondary">
                        {message}
                    </AppText>
                )}
            </Column>
            {children}
            <View style={styles.buttons}>
                <View style={styles.button}>
                    <CapsuleButton look="soft" label={cancel ?? words.common.cancel} onPress={onCancel} />
                </View>
                <View style={styles.button}>
                    <CapsuleButton {...action} />
                </View>
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    // Labels too long to stand side by side are stacked, with the action on top.
    buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
    button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});

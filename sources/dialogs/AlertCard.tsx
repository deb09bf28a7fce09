import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { CapsuleButton, type CapsuleButtonProps } from '@/components/CapsuleButton';
import { Column, Row } from '@/components/Flex';
import { words } from '@/text';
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
            <Row>
                <CapsuleButton grow look="soft" label={cancel ?? words.common.cancel} onPress={onCancel} />
                <CapsuleButton grow {...action} />
            </Row>
        </Overlay>
    );
}

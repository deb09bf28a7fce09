import type { ReactNode } from 'react';
import { Column, Row } from '@/components/Flex';
import { usePaneLayout } from '@/components/usePaneLayout';

/** Two runs of sections: side by side where there is room, and otherwise one after the other. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
    const { isRoomy } = usePaneLayout();
    const Both = isRoomy ? Row : Column;
    return (
        <Both gap="xl" align="stretch">
            <Column gap="xl" grow={isRoomy}>
                {first}
            </Column>
            <Column gap="xl" grow={isRoomy}>
                {second}
            </Column>
        </Both>
    );
}

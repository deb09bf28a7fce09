import { useContext, type ReactNode } from 'react';
import { Column } from '@/components/Flex';
import { ConnectionContext } from '@/hooks/useConnection';
import { useIsVisible } from '@/hooks/useIsVisible';
import { RestartNotice } from '@/screens/maintenance/RestartNotice';
import { ConsoleHeader } from './ConsoleHeader';
import { LinkNotice } from './LinkNotice';
import { StorageNotice } from './StorageNotice';

interface ScreenFrameProps {
    /** In place of the route's own title. */
    title?: string;
    /** Buttons at the end of the header. */
    actions?: ReactNode;
    /** Lines the header and the notices up with a wide page. */
    wide?: boolean;
    /** For a screen that is not about the open station. */
    withoutLinkNotice?: boolean;
    children: ReactNode;
}

/** What every screen starts with: its header, and any trouble with the link or the device's storage. */
export function ScreenFrame({ title, actions, wide, withoutLinkNotice, children }: ScreenFrameProps): ReactNode {
    const hasStation = useContext(ConnectionContext) !== null;
    const isVisible = useIsVisible();
    return (
        <Column grow>
            <ConsoleHeader title={title} actions={actions} wide={wide} />
            {isVisible && hasStation && !withoutLinkNotice && (
                <RestartNotice wide={wide} otherwise={<LinkNotice wide={wide} />} />
            )}
            {isVisible && <StorageNotice wide={wide} />}
            <Column grow>{children}</Column>
        </Column>
    );
}

import { useContext, type ReactNode } from 'react';
import { PageScroll } from '@/components/PageScroll';
import { ConnectionContext } from '@/hooks/useConnection';
import { AlertSettings } from '@/screens/alerts/AlertSettings';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { WatchingSettings } from '@/screens/glance/WatchingSettings';
import { About } from './About';
import { StorageSettings } from './StorageSettings';
import { ThemeSettings } from './ThemeSettings';

export function SettingsScreen(): ReactNode {
    const connection = useContext(ConnectionContext);
    return (
        <ScreenFrame withoutLinkNotice>
            <PageScroll>
                <AlertSettings />
                <WatchingSettings />
                <ThemeSettings />
                {connection && <StorageSettings key={connection.id} />}
                <About />
            </PageScroll>
        </ScreenFrame>
    );
}

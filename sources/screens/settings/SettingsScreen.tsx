import type { ReactNode } from 'react';
import { PageScroll } from '@/components/PageScroll';
import { AlertSettings } from '@/screens/alerts/AlertSettings';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { WatchingSettings } from '@/screens/glance/WatchingSettings';
import { ThemeSettings } from './ThemeSettings';

export function SettingsScreen(): ReactNode {
    return (
        <ScreenFrame withoutLinkNotice>
            <PageScroll>
                <AlertSettings />
                <WatchingSettings />
                <ThemeSettings />
            </PageScroll>
        </ScreenFrame>
    );
}

import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useGo } from '@/hooks/useGo';
import { useRuntime } from '@/hooks/useRuntime';
import { words } from '@/text';

const { about, licences } = words.settings;

export function About(): ReactNode {
    const go = useGo();
    const { appVersion } = useRuntime().services;
    return (
        <PanelSection title={about.title}>
            <PanelRow title={about.version} icon="information-circle-outline" value={appVersion} mono />
            <PanelRow title={about.privacy} icon="lock-closed-outline" tone="good" subtitle={about.promise} />
            <PanelRow title={licences.title} icon="document-text-outline" onPress={() => go.to('Licences')} />
        </PanelSection>
    );
}

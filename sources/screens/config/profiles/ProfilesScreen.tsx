import type { ReactNode } from 'react';
import { PageScroll } from '@/components/PageScroll';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLive } from '@/hooks/useLive';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { words } from '@/text';
import { ProfileRow } from './ProfileRow';
import { StationProfiles } from './StationProfiles';
import { useNamePrompt } from './useNamePrompt';

const labels = words.config.profiles;

export function ProfilesScreen(): ReactNode {
    const { profiles, hasUnappliedEdits } = useConnection().configs;
    const entries = useLive(profiles.entries);
    const isOnline = useIsOnline();
    const askName = useNamePrompt();

    function save(): void {
        const message = hasUnappliedEdits() ? labels.savesEdited : labels.savesStored;
        askName({ title: labels.save, message, action: words.common.save, save: profiles.save });
    }

    return (
        <ScreenFrame>
            <PageScroll>
                <PanelSection title={labels.onDevice} footer={entries.length > 0 ? labels.footer : undefined}>
                    {entries.length === 0 && <PanelRow title={labels.none} subtitle={labels.noneBody} />}
                    {entries.map((entry) => (
                        <ProfileRow key={entry.id} {...entry} />
                    ))}
                    <PanelRow
                        title={labels.save}
                        icon="add"
                        tone="brand"
                        effect="acts"
                        disabled={!isOnline && !hasUnappliedEdits()}
                        onPress={save}
                    />
                </PanelSection>
                <StationProfiles />
            </PageScroll>
        </ScreenFrame>
    );
}

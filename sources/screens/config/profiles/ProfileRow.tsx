import type { ReactNode } from 'react';
import { GlyphButton } from '@/components/GlyphButton';
import { PanelRow } from '@/components/PanelRow';
import { useDialogs } from '@/dialogs';
import { useAction } from '@/hooks/useAction';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand } from '@/hooks/useStationCommand';
import type { ShelfEntry } from '@/station/config/kept/shelf';
import { words } from '@/text';
import { formatMoment } from '@/text/format';
import { useReview } from '../review/useReview';
import { useNamePrompt } from './useNamePrompt';

const labels = words.config.profiles;

export function ProfileRow({ id, label: name, savedAt }: ShelfEntry): ReactNode {
    const { profiles } = useConnection().configs;
    const dialogs = useDialogs();
    const review = useReview();
    const askName = useNamePrompt();

    const { run: load, ...loading } = useStationCommand(() =>
        review({
            title: labels.loadNamed(name),
            action: words.config.apply,
            propose: async () => ({ reason: 'profile', text: (await profiles.open(id)).text }),
        }),
    );
    const rename = (): void =>
        askName({
            title: labels.renameNamed(name),
            action: labels.rename,
            initial: name,
            save: (typed) => profiles.rename(id, typed),
        });
    const remove = useAction(async () => {
        const question = { title: labels.deleteTitle(name), message: labels.deleteMessage };
        if (await dialogs.confirm({ ...question, action: words.common.delete, destructive: true }))
            await profiles.remove(id);
    });

    const controls = (
        <>
            <GlyphButton icon="create-outline" ink="secondary" label={labels.renameNamed(name)} onPress={rename} />
            <GlyphButton icon="trash-outline" ink="danger" label={labels.deleteNamed(name)} onPress={remove.run} />
        </>
    );
    return (
        <PanelRow
            title={name}
            subtitle={labels.savedAt(formatMoment(savedAt))}
            spokenLabel={labels.loadNamed(name)}
            effect="acts"
            controls={controls}
            onPress={load}
            {...loading}
        />
    );
}

import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Tappable } from '@/components/Tappable';
import { useDialogs } from '@/dialogs';
import { describeError } from '@/hooks/describeError';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { useRuntime } from '@/hooks/useRuntime';
import { useStationCommand } from '@/hooks/useStationCommand';
import { makeBackup } from '@/station/config/files/backup';
import { readRestoreFile } from '@/station/config/files/restoreFile';
import { words } from '@/text';
import { radius, space } from '@/theme/metrics';
import { useReview } from './review/useReview';

interface ToolProps {
    label: string;
    icon: GlyphName;
    run(): void;
    busy?: boolean;
    disabled?: boolean;
}

const labels = words.config;

function Tool({ label, icon, run, busy, disabled }: ToolProps): ReactNode {
    return (
        <Tappable aria-label={label} aria-busy={busy} disabled={disabled || busy} onPress={run} style={styles.tool}>
            <Glyph name={icon} ink="brand" />
            <AppText variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
                {label}
            </AppText>
        </Tappable>
    );
}

export const ConfigTools = memo(function ConfigTools() {
    const go = useGo();
    const dialogs = useDialogs();
    const review = useReview();
    const { driver } = useConnection();
    const { services, stationName, holdLink } = useRuntime();
    const [refusal, setRefusal] = useState<{ title: string; body: string } | null>(null);

    const backup = useStationCommand(async () => {
        const { file, secrets } = makeBackup(await driver.config.read(), stationName.getState() ?? '');
        const message = `${file.name}\n\n${labels.backup.secrets[secrets]}`;
        if (await dialogs.confirm({ title: labels.backup.title, message, action: labels.backup.share })) {
            await services.files.share(file);
        }
    });

    async function pickAndReview(): Promise<void> {
        const file = await services.files.pick();
        if (!file) return;
        const { title, action, refused, nothingSent } = labels.restore;
        await review({
            title,
            action,
            propose: async (present) => ({ reason: 'restore', text: await readRestoreFile(file, present) }),
        }).catch((error: unknown) =>
            setRefusal({ title: refused(file.name), body: nothingSent(describeError(error)) }),
        );
    }

    const restore = useStationCommand(() => {
        setRefusal(null);
        // Android's file picker sends the app to the background, where the link would otherwise close.
        const letGo = holdLink();
        return pickAndReview().finally(letGo);
    });

    return (
        <Column gap="sm">
            <Row align="stretch">
                <Tool label={labels.profiles.title} icon="albums-outline" run={() => go.to('ConfigProfiles')} />
                <Tool label={labels.history.title} icon="time-outline" run={() => go.to('ConfigHistory')} />
                <Tool label={labels.backup.action} icon="share-outline" {...backup} />
                <Tool label={labels.restore.action} icon="folder-open-outline" {...restore} />
            </Row>
            {refusal && (
                <NoticeStrip
                    tone="danger"
                    {...refusal}
                    action={{ label: words.common.dismiss, onPress: () => setRefusal(null) }}
                />
            )}
        </Column>
    );
});

const styles = StyleSheet.create((theme) => ({
    tool: {
        flex: 1,
        alignItems: 'center',
        gap: space.xs,
        paddingVertical: 10,
        borderRadius: radius.banner,
        backgroundColor: theme.colors.card,
    },
}));

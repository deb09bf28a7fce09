import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import { PageScroll } from '@/components/PageScroll';
import { useAction } from '@/hooks/useAction';
import { useGo } from '@/hooks/useGo';
import { useRuntime } from '@/hooks/useRuntime';
import { StorageNotice } from '@/screens/frame/StorageNotice';
import { words } from '@/text';

export function WelcomeScreen(): ReactNode {
    const go = useGo();
    const demo = useAction(useRuntime().switchboard.openDemo);
    const { pitch, tryDemo, privacy } = words.stations.welcome;

    return (
        <Column role="main" grow>
            <StorageNotice />
            <PageScroll>
                <Column gap="xxl" justify="center" style={styles.column}>
                    <Column align="center" gap="lg">
                        <BrandMark size={96} />
                        <Column align="center">
                            <AppText role="heading" variant="display">
                                {words.common.appName}
                            </AppText>
                            <AppText variant="heading" ink="brand" align="center">
                                {words.common.tagline}
                            </AppText>
                        </Column>
                        <AppText ink="secondary" align="center">
                            {pitch}
                        </AppText>
                    </Column>
                    <Column gap="md">
                        <CapsuleButton label={words.stations.addStation} onPress={() => go.to('AddStation')} />
                        <CapsuleButton look="soft" label={tryDemo} busy={demo.busy} onPress={demo.run} />
                    </Column>
                    <AppText variant="caption" ink="secondary" align="center">
                        {privacy}
                    </AppText>
                </Column>
            </PageScroll>
        </Column>
    );
}

const styles = StyleSheet.create({
    column: { flexGrow: 1, width: '100%', maxWidth: 320, alignSelf: 'center' },
});

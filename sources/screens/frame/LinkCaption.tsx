import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { Glyph } from '@/components/Glyph';
import { Lamp } from '@/components/Lamp';
import { Tappable } from '@/components/Tappable';
import { ToneTag } from '@/components/ToneTag';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { useLinkState } from './useLinkState';

/** A title with the open station and its link state beneath. It opens the station picker. */
export function LinkCaption({ children }: { children: ReactNode }): ReactNode {
    const go = useGo();
    const name = useLive(useRuntime().stationName) ?? '';
    const { live, isDemo } = useConnection();
    const { label: state, tone } = useLinkState(live);

    return (
        <>
            {children}
            <Tappable
                aria-label={words.shell.switchStation(name, state)}
                onPress={() => go.to('Stations')}
                style={styles.target}
            >
                <Row gap="xs">
                    <Lamp tone={tone} />
                    <AppText variant="caption" ink="secondary" numberOfLines={1}>
                        {joinParts(state, !isDemo && name)}
                    </AppText>
                    {isDemo && <ToneTag label={words.shell.demo} tone="brand" />}
                    <Glyph name="chevron-down" size={12} ink="secondary" />
                </Row>
            </Tappable>
        </>
    );
}

const styles = StyleSheet.create({
    // The target reaches up over the title, which stays a heading of its own.
    target: { marginTop: -28, paddingTop: 28, alignSelf: 'flex-start', maxWidth: '100%' },
});

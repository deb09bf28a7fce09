import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { GlyphButton } from '@/components/GlyphButton';
import { RowFrame } from '@/components/RowFrame';
import { ToneTag } from '@/components/ToneTag';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { useLive } from '@/hooks/useLive';
import { useRadioName } from '@/hooks/useRadioName';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import { useWhitelistEdit } from './useWhitelist';

function RemoveButton({ issi }: { issi: Issi }): ReactNode {
    const { run, ...edit } = useWhitelistEdit();
    return (
        <GlyphButton
            icon="remove-circle-outline"
            ink="danger"
            label={words.whitelist.remove(issi)}
            onPress={() => run({ remove: [issi] })}
            {...edit}
        />
    );
}

export const EntryRow = memo(function EntryRow({ issi }: { issi: Issi }) {
    const go = useGo();
    const name = useRadioName(issi);
    const isRegistered = useLive(useConnection().live.radios, (radios) => radios?.has(issi));

    return (
        <Row gap="none" style={styles.row}>
            <Column grow>
                <RowFrame onPress={() => go.to('Radio', { issi: String(issi) })}>
                    <Column grow>
                        <AppText variant="monoStrong">{issi}</AppText>
                        {name !== null && (
                            <AppText variant="detail" ink="secondary" numberOfLines={1}>
                                {name}
                            </AppText>
                        )}
                    </Column>
                    {isRegistered && <ToneTag label={words.whitelist.registered} tone="good" />}
                </RowFrame>
            </Column>
            {/* Rows are recycled, and the key keeps one radio's spinner from passing to the next. */}
            <RemoveButton key={issi} issi={issi} />
        </Row>
    );
});

const styles = StyleSheet.create({
    row: { paddingRight: space.sm },
});

import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { PanelRow } from '@/components/PanelRow';
import { useOpenRadio } from '@/hooks/useOpenRadio';
import { useRadioName } from '@/hooks/useRadioName';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { space } from '@/theme/metrics';

/** A labelled row that names a radio and opens it. */
export const RadioLinkRow = memo(function RadioLinkRow({ title, issi }: { title: string; issi: Issi | null }) {
    const name = useRadioName(issi);
    const value = (
        <View style={styles.radio}>
            <AppText variant="monoStrong">{issi ?? words.common.unknown}</AppText>
            {name !== null && <AppText numberOfLines={1}>{name}</AppText>}
        </View>
    );
    return <PanelRow title={title} value={value} onPress={useOpenRadio(issi)} />;
});

const styles = StyleSheet.create({
    radio: { maxWidth: '56%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
});

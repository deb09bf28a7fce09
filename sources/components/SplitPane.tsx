import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { space } from '@/theme/metrics';

/** A list with its detail beside it. Without a detail the list takes the whole width, and keeps its state. */
export function SplitPane({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
    return (
        <View style={styles.panes}>
            <View style={styles.list}>{list}</View>
            {Boolean(detail) && <View style={styles.detail}>{detail}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    list: { flex: 1 },
    // Both panes bring a page margin, and one is enough between them.
    detail: { flex: 1, marginLeft: -space.lg },
});

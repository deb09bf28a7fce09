import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { radius, size, space } from '@/theme/metrics';
import { ListCell } from './ListCell';
import { useHeldWhileTouched } from './useHeldWhileTouched';

interface PageListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'> {
    items: readonly Item[];
    keyOf(item: Item): string;
    /** Keep its identity stable, or every row is drawn again. */
    renderRow(item: Item): ReactNode;
}

/** A long, recycled list that looks like one card. */
export function PageList<Item>({ items: latestItems, keyOf, renderRow, ...props }: PageListProps<Item>): ReactNode {
    const { bottom } = useSafeAreaInsets();
    const [items, touchHandlers] = useHeldWhileTouched(latestItems);
    // Not by index, because FlashList does not draw a row again when only that changes.
    const [firstItem] = items;
    const lastItem = items.at(-1);
    const renderItem = useCallback<ListRenderItem<Item>>(
        ({ item }) => (
            <View style={styles.column}>
                <View style={styles.cell(item === firstItem, item === lastItem)}>{renderRow(item)}</View>
            </View>
        ),
        [renderRow, firstItem, lastItem],
    );

    return (
        <FlashList
            tabIndex={0}
            data={items}
            keyExtractor={keyOf}
            renderItem={renderItem}
            CellRendererComponent={ListCell}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingTop: space.xs, paddingBottom: space.lg + bottom }}
            {...touchHandlers}
            {...props}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    column: { width: '100%', maxWidth: size.page, alignSelf: 'center', paddingHorizontal: space.lg },
    cell: (isFirst: boolean, isLast: boolean) => ({
        overflow: 'hidden',
        backgroundColor: theme.colors.card,
        borderColor: theme.colors.divider,
        borderTopWidth: isFirst ? 0 : StyleSheet.hairlineWidth,
        borderTopLeftRadius: isFirst ? radius.card : 0,
        borderTopRightRadius: isFirst ? radius.card : 0,
        borderBottomLeftRadius: isLast ? radius.card : 0,
        borderBottomRightRadius: isLast ? radius.card : 0,
    }),
}));

import { isEqual } from 'es-toolkit';
import { memo, startTransition, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BareInput } from '@/components/BareInput';
import { ChoiceChip } from '@/components/ChoiceChip';
import { FilterBox } from '@/components/FilterBox';
import { Column, Row } from '@/components/Flex';
import { PageBar } from '@/components/PageScroll';
import { SegmentStrip } from '@/components/SegmentStrip';
import type { MessageFilter } from '@/station/traffic/filters';
import { words } from '@/text';
import { radius } from '@/theme/metrics';

interface Filters extends MessageFilter {
    textOnly: boolean;
}

export const NO_FILTERS: Filters = { query: '', issi: '', direction: 'all', textOnly: false };
export const isFiltered = (filters: Filters): boolean => !isEqual(filters, NO_FILTERS);

const MAX_ISSI_LENGTH = 16;
const labels = words.traffic.messages;

export const MessageFilters = memo(function MessageFilters({ onChange }: { onChange(filters: Filters): void }) {
    const [filters, setFilters] = useState(NO_FILTERS);

    function change(changed: Partial<Filters>): void {
        const next = { ...filters, ...changed };
        setFilters(next);
        // A keystroke paints first, and the search follows.
        startTransition(() => onChange(next));
    }

    return (
        <PageBar>
            <Row>
                <Column grow>
                    <FilterBox
                        label={labels.search}
                        placeholder={labels.searchPlaceholder}
                        value={filters.query}
                        onChange={(query) => change({ query })}
                    />
                </Column>
                <View style={[styles.side, styles.field]}>
                    <BareInput
                        label={words.common.issi}
                        placeholder={words.common.issi}
                        inputMode="numeric"
                        maxLength={MAX_ISSI_LENGTH}
                        value={filters.issi}
                        onChangeText={(issi) => change({ issi })}
                    />
                </View>
            </Row>
            <Row>
                <Column grow>
                    <SegmentStrip
                        label={labels.direction}
                        choices={labels.directions}
                        value={filters.direction}
                        onChange={(direction) => change({ direction })}
                    />
                </Column>
                <View style={styles.side}>
                    <ChoiceChip
                        role="checkbox"
                        label={labels.textOnly}
                        chosen={filters.textOnly}
                        onPress={() => change({ textOnly: !filters.textOnly })}
                    />
                </View>
            </Row>
        </PageBar>
    );
});

const styles = StyleSheet.create((theme) => ({
    side: { width: '35%', maxWidth: 160 },
    field: { flexDirection: 'row', borderRadius: radius.banner, backgroundColor: theme.colors.card },
}));

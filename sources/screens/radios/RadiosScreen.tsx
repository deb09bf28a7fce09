import { xor } from 'es-toolkit';
import { useCallback, useState, type ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { CapsuleButton } from '@/components/CapsuleButton';
import { FilterBox } from '@/components/FilterBox';
import { GlyphButton } from '@/components/GlyphButton';
import { PageBar } from '@/components/PageScroll';
import { SegmentStrip } from '@/components/SegmentStrip';
import { SplitPane } from '@/components/SplitPane';
import { usePaneLayout } from '@/components/usePaneLayout';
import { useGo } from '@/hooks/useGo';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { LiveValues } from '@/screens/shared/LiveValues';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { RadioDetail } from './detail/RadioDetail';
import { RadioList } from './RadioList';
import { SelectionBar } from './SelectionBar';
import { useRadioOrder } from './useRadioOrder';

const labels = words.radios;

export function RadiosScreen(): ReactNode {
    const go = useGo();
    const { isRoomy, hasSidebar } = usePaneLayout();
    const [query, setQuery] = useState('');
    const [opened, setOpened] = useState<Issi | null>(null);
    const [chosen, setChosen] = useState<ReadonlySet<Issi> | null>(null);
    const { issis, sort, setSort } = useRadioOrder(query);
    const isChoosing = chosen !== null;

    const onPress = useCallback(
        (issi: Issi) => {
            if (isChoosing) setChosen((before) => new Set(xor([...(before ?? [])], [issi])));
            else if (isRoomy) setOpened(issi);
            else go.to('Radio', { issi: String(issi) });
        },
        [isChoosing, isRoomy, go],
    );

    const actions = (
        <>
            {!hasSidebar && (
                <GlyphButton
                    icon="shield-checkmark-outline"
                    label={labels.whitelist}
                    onPress={() => go.to('Whitelist')}
                />
            )}
            <CapsuleButton
                small
                look="soft"
                label={isChoosing ? words.common.done : labels.bulk.select}
                onPress={() => setChosen(isChoosing ? null : new Set())}
            />
        </>
    );
    const list = (
        <>
            <PageBar>
                <FilterBox
                    label={labels.search}
                    placeholder={labels.searchPlaceholder}
                    value={query}
                    onChange={setQuery}
                />
                {chosen ? (
                    <SelectionBar shown={issis} chosen={chosen} onChange={setChosen} />
                ) : (
                    <SegmentStrip label={labels.sortBy} choices={labels.sorts} value={sort} onChange={setSort} />
                )}
            </PageBar>
            <LiveValues>
                <RadioList issis={issis} opened={isRoomy ? opened : null} chosen={chosen} onPress={onPress} />
            </LiveValues>
        </>
    );
    const detail =
        opened === null ? (
            <BlankSlate icon="radio-outline" title={labels.pickOne} body={labels.pickOneBody} />
        ) : (
            <RadioDetail key={opened} issi={opened} onKicked={() => setOpened(null)} />
        );

    return (
        <ScreenFrame wide={isRoomy} actions={actions}>
            <SplitPane list={list} detail={isRoomy && detail} />
        </ScreenFrame>
    );
}

import { memo } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { useOpenRadio } from '@/hooks/useOpenRadio';
import { useRadioName } from '@/hooks/useRadioName';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { joinParts } from '@/text/format';

/** A labelled row that names a radio and opens it. */
export const RadioLinkRow = memo(function RadioLinkRow({ title, issi }: { title: string; issi: Issi | null }) {
    const value = joinParts(useRadioName(issi), issi) || words.common.unknown;
    return <PanelRow title={title} value={value} mono onPress={useOpenRadio(issi)} />;
});

import { memo } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { useGo } from '@/hooks/useGo';
import { useRadioName } from '@/hooks/useRadioName';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { joinParts } from '@/text/format';

/** A labelled row that names a radio and opens it. */
export const RadioLinkRow = memo(function RadioLinkRow({ title, issi }: { title: string; issi: Issi | null }) {
    const go = useGo();
    const name = useRadioName(issi);
    if (issi === null) return <PanelRow title={title} value={words.common.unknown} />;
    return (
        <PanelRow
            title={title}
            value={joinParts(name, issi)}
            mono
            onPress={() => go.to('Radio', { issi: String(issi) })}
        />
    );
});

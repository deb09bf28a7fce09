import { memo } from 'react';
import { nameOf } from '@/station/config/document/values';
import { layoutOf } from '@/station/config/form/outline';
import { useFormPart } from '../useDraft';
import { FrequencyReadout } from './FrequencyReadout';
import { TableOffers } from './TableOffers';
import { TablePanel } from './TablePanel';

/** A top-level table, the tables inside it, and those that can be added to it. */
export const Section = memo(function Section({ name }: { name: string }) {
    const { tables, addable } = useFormPart(({ values }) => layoutOf(values, name));
    return (
        <>
            {(name === 'cell_info' || name === 'phy_io') && <FrequencyReadout />}
            {tables.map((path) => (
                <TablePanel key={nameOf(path)} path={path} />
            ))}
            <TableOffers paths={addable} />
        </>
    );
});

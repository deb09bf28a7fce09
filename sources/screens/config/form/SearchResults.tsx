import { groupBy } from 'es-toolkit';
import { memo } from 'react';
import { AppText } from '@/components/AppText';
import { BlankSlate } from '@/components/BlankSlate';
import { PanelSection } from '@/components/PanelSection';
import { nameOf } from '@/station/config/document/values';
import { searchConfig } from '@/station/config/form/outline';
import { isTuningKey } from '@/station/config/rules/frequencies';
import { words } from '@/text';
import { titleOfTable } from '../describe';
import { useFormPart } from '../useDraft';
import { FrequencyReadout } from './FrequencyReadout';
import { KeyRow } from './KeyRow';
import { TableOffers } from './TableOffers';

const labels = words.config.form;
const MAX_SHOWN = 15;

export const SearchResults = memo(function SearchResults({ query }: { query: string }) {
    const { keys, addable } = useFormPart(({ values }) => searchConfig(values, query));
    if (keys.length + addable.length === 0) {
        return <BlankSlate icon="search-outline" title={labels.noMatch} body={labels.noMatchBody} />;
    }

    const shown = keys.slice(0, MAX_SHOWN);
    const byTable = groupBy(shown, (path) => titleOfTable(path.slice(0, -1)));
    return (
        <>
            {Object.entries(byTable).map(([title, paths]) => (
                <PanelSection key={title} title={title}>
                    {paths.map((path) => (
                        <KeyRow key={nameOf(path)} path={path} />
                    ))}
                </PanelSection>
            ))}
            {shown.some(isTuningKey) && <FrequencyReadout />}
            {keys.length > MAX_SHOWN ? (
                <AppText variant="detail" ink="secondary" align="center">
                    {labels.moreMatches}
                </AppText>
            ) : (
                <TableOffers paths={addable} />
            )}
        </>
    );
});

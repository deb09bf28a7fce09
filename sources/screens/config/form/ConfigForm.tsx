import { useCallback, type ReactNode } from 'react';
import { Dimmed } from '@/components/dimming';
import { Column } from '@/components/Flex';
import { PageScroll } from '@/components/PageScroll';
import { SplitPane } from '@/components/SplitPane';
import { usePaneLayout } from '@/components/usePaneLayout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ConfigTools } from '../ConfigTools';
import { useFormPart } from '../useDraft';
import { SearchBox } from './SearchBox';
import { SearchResults } from './SearchResults';
import { SectionPicker } from './SectionPicker';
import { Section } from './Section';

/** Which part of the form is in view. The section of the top-level keys is the empty name. */
export interface Place {
    section: string;
    query: string;
}

interface ConfigFormProps {
    place: Place;
    onMove(place: Place): void;
    notice: ReactNode;
}

export function ConfigForm({ place, onMove, notice }: ConfigFormProps): ReactNode {
    const { isRoomy } = usePaneLayout();
    const isOnline = useIsOnline();
    const section = useFormPart(({ values }) => (values[place.section] === undefined ? '' : place.section));
    const sought = place.query.trim();
    const open = useCallback((name: string) => onMove({ section: name, query: '' }), [onMove]);

    const fields = (
        <Dimmed value={!isOnline}>
            {sought ? <SearchResults query={sought} /> : <Section key={section} name={section} />}
        </Dimmed>
    );
    const list = (
        <PageScroll>
            <Column gap="sm">
                {notice}
                <ConfigTools />
                <SearchBox query={place.query} onSearch={(query) => onMove({ section, query })} />
                {(isRoomy || !sought) && (
                    <SectionPicker asRows={isRoomy} chosen={sought ? null : section} onChoose={open} />
                )}
            </Column>
            {!isRoomy && fields}
        </PageScroll>
    );
    return <SplitPane list={list} detail={isRoomy && <PageScroll key={section}>{fields}</PageScroll>} />;
}

import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { nameOf } from '@/station/config/document/values';
import { tableSpecAt } from '@/station/config/rules/catalogue';
import type { KeyPath } from '@/station/model/config';
import { words } from '@/text';
import { titleOfTable } from '../describe';
import { useDraft } from '../useDraft';

const labels = words.config.form;

/** Optional tables that the config does not have yet. */
export function TableOffers({ paths }: { paths: readonly KeyPath[] }): ReactNode {
    const draft = useDraft();
    if (paths.length === 0) return null;
    return (
        <PanelSection title={labels.canBeAdded}>
            {paths.map((path) => (
                <PanelRow
                    key={nameOf(path)}
                    icon="add"
                    effect="acts"
                    title={titleOfTable(path)}
                    subtitle={tableSpecAt(path)?.description}
                    spokenLabel={labels.add(titleOfTable(path))}
                    onPress={() => draft.addTable(path)}
                />
            ))}
        </PanelSection>
    );
}

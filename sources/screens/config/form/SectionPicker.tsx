import { memo } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { CapsuleButton } from '@/components/CapsuleButton';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Column, Row } from '@/components/Flex';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useDialogs } from '@/dialogs';
import { tablesIn } from '@/station/config/form/outline';
import { tableSpecAt } from '@/station/config/rules/catalogue';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import { useDraft, useFormPart } from '../useDraft';

interface SectionPickerProps {
    /** A list with help, where there is room for one. Otherwise chips. */
    asRows: boolean;
    chosen: string | null;
    onChoose(name: string): void;
}

const labels = words.config.form;

function rowFor(name: string): { title: string; subtitle?: string } {
    return { title: labels.tableTitle(name), subtitle: tableSpecAt([name])?.description };
}

export const SectionPicker = memo(function SectionPicker({ asRows, chosen, onChoose }: SectionPickerProps) {
    const draft = useDraft();
    const dialogs = useDialogs();
    const names = useFormPart(({ values }) => ['', ...tablesIn(values, []).present]);
    const absent = useFormPart(({ values }) => tablesIn(values, []).absent);

    async function add(): Promise<void> {
        const added = await dialogs.sheet<string>({
            title: labels.addSection,
            render: (close) => (
                <Column style={styles.offers}>
                    {absent.map((name) => (
                        <PanelRow key={name} {...rowFor(name)} icon="add" effect="acts" onPress={() => close(name)} />
                    ))}
                </Column>
            ),
        });
        if (added === undefined) return;
        draft.addTable([added]);
        onChoose(added);
    }

    if (asRows) {
        return (
            <PanelSection>
                {names.map((name) => (
                    <PanelRow
                        key={name}
                        {...rowFor(name)}
                        spokenLabel={labels.tableTitle(name)}
                        selected={name === chosen}
                        onPress={() => onChoose(name)}
                    />
                ))}
                {absent.length > 0 && (
                    <PanelRow title={labels.addSection} icon="add" tone="brand" effect="acts" onPress={add} />
                )}
            </PanelSection>
        );
    }
    return (
        <Row wrap role="radiogroup" aria-label={labels.sections} style={styles.chips}>
            {names.map((name) => (
                <ChoiceChip
                    key={name}
                    label={labels.tableTitle(name)}
                    chosen={name === chosen}
                    onPress={() => onChoose(name)}
                />
            ))}
            {absent.length > 0 && (
                <CapsuleButton small look="card" icon="add" label={labels.addSection} onPress={add} />
            )}
        </Row>
    );
});

const styles = StyleSheet.create({
    // Each chip's target is taller than it looks, which is gap enough.
    chips: { rowGap: 0 },
    offers: { marginHorizontal: -space.lg },
});

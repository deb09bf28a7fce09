import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { GlyphButton } from '@/components/GlyphButton';
import { PanelRow } from '@/components/PanelRow';
import { SwitchLine } from '@/components/SwitchLine';
import { formatFrequency } from '@/screens/shared/readings';
import { nameOf, valueAt } from '@/station/config/document/values';
import type { FormState } from '@/station/config/form/draft';
import { fieldSpecFor } from '@/station/config/form/outline';
import { carriersOf, isTuningKey, type TunedCarrier } from '@/station/config/rules/frequencies';
import type { KeyPath } from '@/station/model/config';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import { describeObjection, titleOfKey } from '../describe';
import { shownValue } from '../shownValue';
import { useDraft, useFormPart } from '../useDraft';
import { ChoiceField } from './ChoiceField';
import { KeyOffer } from './KeyOffer';
import { TypedField } from './TypedField';

const labels = words.config.form;
const MAX_PREVIEW_LENGTH = 80;

/** Shown under the field itself, because the keyboard can push the section's readout out of view. */
function carrierMovedBy({ values, written }: FormState, path: KeyPath): TunedCarrier | undefined {
    if (!isTuningKey(path) || valueAt(values, path) === valueAt(written, path)) return undefined;
    return carriersOf(values)[/secondary|dual/.test(nameOf(path)) ? 1 : 0];
}

const RemoveButton = memo(function RemoveButton({ path }: { path: KeyPath }) {
    const draft = useDraft();
    return (
        <GlyphButton
            icon="remove-circle-outline"
            ink="secondary"
            label={labels.remove(titleOfKey(path))}
            onPress={() => draft.set(path, undefined)}
        />
    );
}, isEqual);

/** One key, with the control that fits its type, or the offer to add it. */
export const KeyRow = memo(function KeyRow({ path }: { path: KeyPath }) {
    const draft = useDraft();
    const { value, written, entry, problem, tuned } = useFormPart((form) => ({
        value: valueAt(form.values, path),
        written: valueAt(form.written, path),
        entry: form.entries.get(nameOf(path)),
        problem: form.problems.find((candidate) => isEqual(candidate.path, path)),
        tuned: carrierMovedBy(form, path),
    }));
    const spec = fieldSpecFor(path, written ?? value);
    const title = titleOfKey(path);
    const objection = entry?.objection ?? problem;

    if (!spec)
        return (
            <PanelRow
                mono
                title={title}
                subtitle={labels.textOnly}
                value={shownValue(path, value).slice(0, MAX_PREVIEW_LENGTH)}
            />
        );
    if (value === undefined && !entry && !problem && !spec.required)
        return <KeyOffer path={path} spec={spec} written={written} />;

    const isSwitch = spec.type === 'boolean';
    const help = tuned
        ? labels.nowTuned(formatFrequency(tuned.downlinkHz), formatFrequency(tuned.uplinkHz))
        : spec.description || labels.unknownKey;
    const field = { path, spec, value, help, error: objection && describeObjection(objection) };
    return (
        <View style={styles.row}>
            <View style={styles.control(isSwitch)}>
                {isSwitch ? (
                    <SwitchLine
                        title={title}
                        subtitle={help}
                        value={value === true}
                        onChange={(on) => draft.set(path, on)}
                    />
                ) : spec.enum && !spec.type.endsWith('[]') ? (
                    <ChoiceField {...field} />
                ) : (
                    <TypedField {...field} typed={entry?.text} />
                )}
            </View>
            {!spec.required && (
                <View style={styles.remove(isSwitch)}>
                    <RemoveButton path={path} />
                </View>
            )}
        </View>
    );
}, isEqual);

/** From the top of a row to its input, past the label. */
const INPUT_OFFSET = 35;

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    control: (isSwitch: boolean) => ({
        flex: 1,
        paddingHorizontal: isSwitch ? 0 : space.lg,
        paddingVertical: isSwitch ? 0 : space.md,
    }),
    remove: (isSwitch: boolean) => ({
        marginLeft: -space.md,
        paddingRight: space.xs,
        paddingTop: isSwitch ? 0 : INPUT_OFFSET,
        justifyContent: isSwitch ? 'center' : 'flex-start',
    }),
});

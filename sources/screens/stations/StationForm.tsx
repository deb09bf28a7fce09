import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column, Row } from '@/components/Flex';
import { PageScroll } from '@/components/PageScroll';
import { useDialogs } from '@/dialogs';
import { useAction } from '@/hooks/useAction';
import { useGo } from '@/hooks/useGo';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuntime } from '@/hooks/useRuntime';
import type { StationDetails } from '@/runtime/stationBook';
import { words } from '@/text';
import { fieldsOf, stationSchema } from './stationFields';
import { StationFormFields } from './StationFormFields';
import { TestReport } from './TestReport';
import { useStationTest } from './useStationTest';

export function StationForm({ saved }: { saved?: StationDetails & { id: string } }): ReactNode {
    const go = useGo();
    const dialogs = useDialogs();
    const { switchboard } = useRuntime();
    const form = useForm({ resolver: zodResolver(stationSchema), defaultValues: fieldsOf(saved) });
    const test = useStationTest(saved);
    const [isFinished, setIsFinished] = useState(false);

    const entry = stationSchema.safeParse(useWatch({ control: form.control })).data;
    const approved = entry && test.approve(entry);
    const isTesting = test.progress !== null && !test.progress.outcome;

    // Leaving waits for a render, so that the guard has been lifted by then.
    useLeaveGuard(form.formState.isDirty && !isFinished);
    useEffect(() => {
        if (isFinished) go.startAt('Dashboard');
    }, [isFinished, go]);

    const save = useAction(async (details: StationDetails) => {
        await switchboard.saveAndOpen(details, saved?.id);
        setIsFinished(true);
    });

    const remove = useAction(async (id: string, name: string) => {
        const { title, message } = words.stations.deletion;
        if (!(await dialogs.confirm({ title: title(name), message, action: words.common.delete, destructive: true })))
            return;
        await switchboard.delete(id);
        setIsFinished(true);
    });

    return (
        <PageScroll revealEnd={test.progress}>
            <StationFormFields form={form} signIn={test.signIn} />
            {test.progress && <TestReport progress={test.progress} />}
            <Column gap="sm">
                <Row gap="md">
                    <CapsuleButton
                        grow
                        look={approved ? 'soft' : 'main'}
                        label={words.stations.form.test}
                        busy={isTesting}
                        onPress={form.handleSubmit(test.run)}
                    />
                    <CapsuleButton
                        grow
                        look={approved ? 'main' : 'soft'}
                        label={words.common.save}
                        disabled={!approved}
                        busy={save.busy}
                        onPress={() => approved && save.run(approved)}
                    />
                </Row>
                {!approved && (
                    <AppText variant="caption" ink="secondary" align="center">
                        {words.stations.form.saveNeedsTest}
                    </AppText>
                )}
            </Column>
            {saved && (
                <CapsuleButton
                    look="softDanger"
                    icon="trash-outline"
                    label={words.common.delete}
                    onPress={() => remove.run(saved.id, saved.name)}
                />
            )}
        </PageScroll>
    );
}

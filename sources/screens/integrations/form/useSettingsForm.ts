import type { UseQueryResult } from '@tanstack/react-query';
import { isEmptyObject, mapValues } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type ResolverResult, type UseFormReturn } from 'react-hook-form';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand, type StationCommand } from '@/hooks/useStationCommand';
import { useRestartOffer } from '@/screens/maintenance/useRestartOffer';
import { saveIntegration } from '@/station/integrations/writes';
import type { Integration, IntegrationKind, SaveOutcome } from '@/station/model/integrations';
import { words } from '@/text';
import { readSettings, typedSettingsOf, type TypedSettings } from './typedSettings';

export interface SettingsEditor {
    form: UseFormReturn<TypedSettings>;
    hasEdits: boolean;
    /** What the last save left undone, until it is dismissed. */
    caveat: Exclude<SaveOutcome, 'saved'> | null;
    dismissCaveat(): void;
    save: StationCommand<[]>;
    discard(): void;
}

const labels = words.integrations.form;

function check(values: TypedSettings, integration?: Integration | null): ResolverResult<TypedSettings> {
    const complaints = integration ? readSettings(values, integration).complaints : {};
    if (isEmptyObject(complaints)) return { values, errors: {} };
    return { values: {}, errors: mapValues(complaints, (message) => ({ type: 'validate', message })) };
}

/** Fields follow the station until they are edited, and keep what was typed until it has been saved. */
export function useSettingsForm(kind: IntegrationKind, query: UseQueryResult<Integration | null>): SettingsEditor {
    const dialogs = useDialogs();
    const connection = useConnection();
    const offerRestart = useRestartOffer();
    const [caveat, setCaveat] = useState<SettingsEditor['caveat']>(null);
    const integration = query.data;
    // The station may have restarted, which ends the wait for one.
    useEffect(
        () =>
            connection.driver.events.on('snapshot', () =>
                setCaveat((shown) => (shown === 'needsRestart' ? null : shown)),
            ),
        [connection],
    );

    const form = useForm<TypedSettings>({
        values: useMemo(() => (integration ? typedSettingsOf(integration) : undefined), [integration]),
        resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
        resolver: (values) => check(values, integration),
    });

    function startOver(from = integration): void {
        const forgetAll = { keepDirtyValues: false, keepErrors: false, keepIsSubmitted: false };
        if (from) form.reset(typedSettingsOf(from), forgetAll);
    }

    async function store(values: TypedSettings): Promise<void> {
        const changes = integration ? readSettings(values, integration).changes : {};
        if (isEmptyObject(changes)) return startOver();
        const result = await saveIntegration(connection, kind, changes);
        startOver((await query.refetch()).data);
        setCaveat(result === 'saved' ? null : result);
        if (result === 'saved') dialogs.toast(labels.saved);
        if (result === 'needsRestart' && (await offerRestart(labels.needsRestart.body))) setCaveat(null);
    }

    return {
        form,
        caveat,
        hasEdits: Object.values(form.formState.dirtyFields).some(Boolean),
        dismissCaveat: () => setCaveat(null),
        discard: () => startOver(),
        save: useStationCommand(() => form.handleSubmit(store, () => dialogs.toast(labels.mendFirst, 'danger'))()),
    };
}

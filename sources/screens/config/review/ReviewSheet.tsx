import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { EntryField } from '@/components/EntryField';
import { Row } from '@/components/Flex';
import { NoticeStrip } from '@/components/NoticeStrip';
import { useSheetDraft } from '@/dialogs';
import { describeError } from '@/hooks/describeError';
import { useAction } from '@/hooks/useAction';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand } from '@/hooks/useStationCommand';
import type { Choices } from '@/station/config/change/merge';
import { planChange, type Plan } from '@/station/config/change/plan';
import type { TypedSecrets } from '@/station/config/change/send';
import { isMask } from '@/station/config/document/secrets';
import { nameOf } from '@/station/config/document/values';
import { ConfigError, type StationConfig } from '@/station/model/config';
import { words } from '@/text';
import { ChangeList } from './ChangeList';
import { ClashChoice } from './ClashChoice';
import { LineDiff } from './LineDiff';
import { PlanNotices } from './PlanNotices';

export interface Outcome {
    sent: StationConfig;
    needsRestart: boolean;
}

interface ReviewSheetProps {
    firstPlan: Plan;
    action: string;
    /** Plans afresh, from the config that the station has by then. */
    planAgain(): Promise<Plan>;
    onClose(): void;
    onSent(outcome: Outcome): void;
    onFailed(reason: string): void;
}

const labels = words.config.review;

export function ReviewSheet({ firstPlan, action, planAgain, onClose, onSent, onFailed }: ReviewSheetProps): ReactNode {
    const { configs, driver } = useConnection();
    const [{ plan, choices }, setReview] = useState<{ plan: Plan; choices: Choices }>({ plan: firstPlan, choices: {} });
    const [secrets, setSecrets] = useState<TypedSecrets>({});
    const [failure, setFailure] = useState<string | null>(null);
    const asked = plan.askedSecrets.map(nameOf);
    const hasSecrets = asked.every((name) => secrets[name] && !isMask(secrets[name]));
    useSheetDraft(Object.values(secrets).some(Boolean));

    const choose = useAction(async (chosen: Choices) =>
        setReview({ plan: planChange(driver.config, plan.proposal, plan.present, chosen), choices: chosen }),
    );
    const send = useStationCommand(async () => {
        setFailure(null);
        try {
            const sent = await configs.send(plan, secrets);
            onClose();
            onSent({ sent, needsRestart: plan.needsRestart });
        } catch (error) {
            setFailure(describeError(error));
            onFailed(describeError(error));
            const isOutdated = error instanceof ConfigError && error.fault.kind === 'changedMeanwhile';
            if (isOutdated) setReview({ plan: await planAgain(), choices: {} });
        }
    });

    return (
        <>
            <PlanNotices plan={plan} />
            {plan.clashes.map((clash) => (
                <ClashChoice key={nameOf(clash.path)} clash={clash} choices={choices} onChange={choose.run} />
            ))}
            <ChangeList plan={plan} />
            <LineDiff plan={plan} />
            {asked.map((name) => (
                <EntryField
                    key={name}
                    secret
                    label={name}
                    hint={labels.askedSecret}
                    error={isMask(secrets[name]) ? words.config.form.objections.looksMasked : null}
                    value={secrets[name] ?? ''}
                    onChangeText={(typed) => setSecrets({ ...secrets, [name]: typed })}
                />
            ))}
            {plan.canBeSent && !plan.proposal.base && plan.keptSecrets.length > 0 && (
                <AppText variant="caption" ink="secondary">
                    {labels.keptSecrets(plan.keptSecrets.map(nameOf))}
                </AppText>
            )}
            {failure !== null && <NoticeStrip tone="danger" title={failure} />}
            <Row>
                <CapsuleButton grow look="soft" label={words.common.cancel} disabled={send.busy} onPress={onClose} />
                <CapsuleButton
                    grow
                    look={plan.cutOffs.length > 0 ? 'danger' : 'main'}
                    label={action}
                    busy={send.busy}
                    disabled={send.disabled || !plan.canBeSent || !hasSecrets}
                    onPress={send.run}
                />
            </Row>
        </>
    );
}

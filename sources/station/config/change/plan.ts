import { differenceBy, uniqBy } from 'es-toolkit';
import type { ConfigControl, KeyPath, StationConfig, StationProfile } from '@/station/model/config';
import { parseConfig } from '../document';
import { maskedSecretsOf } from '../document/secrets';
import { changesBetween, nameOf, type ValueChange } from '../document/values';
import type { CopyReason } from '../kept/history';
import { requireFit } from '../rules/fit';
import { newProblemsOf, type Problem } from '../rules/problems';
import { cutOffsOf, type CutOff } from './lockout';
import { mergeOnto, type Choices, type Merged } from './merge';
import { withPresentSecrets } from './presentSecrets';

/** A config that the operator wants the station to have. */
export interface Proposal {
    reason: CopyReason;
    text: string;
    /** The config that the text is an edit of. Without one, the text replaces everything. */
    base?: StationConfig;
    /** Set when the text is a profile on the station. */
    profile?: StationProfile;
}

/** What sending a proposal would do to the config that the station has now. */
export interface Plan extends Merged {
    proposal: Proposal;
    present: StationConfig;
    changes: ValueChange[];
    /** Masks that the operator must replace, because the station cannot. */
    askedSecrets: KeyPath[];
    /** Masks for which the station keeps its present secret. */
    keptSecrets: KeyPath[];
    problems: Problem[];
    cutOffs: CutOff[];
    /** False while there is a problem, an unanswered clash, or nothing to send. */
    canBeSent: boolean;
    needsRestart: boolean;
}

function settleSecrets(
    { strandedMasks }: ConfigControl,
    masked: string,
    present: StationConfig,
    profile?: StationProfile,
): Pick<Plan, 'text' | 'askedSecrets' | 'keptSecrets'> {
    if (profile?.isSafeToCopy) return { text: masked, askedSecrets: [], keptSecrets: [] };
    const text = withPresentSecrets(masked, present);
    const stranded = text === present.text && !profile ? [] : strandedMasks(text, present);
    const askedSecrets = uniqBy([...stranded, ...(profile?.ownSecrets ?? [])], nameOf);
    const masks = maskedSecretsOf(parseConfig({ syntax: present.syntax, text: masked }));
    return { text, askedSecrets, keptSecrets: differenceBy(masks, askedSecrets, nameOf) };
}

/** Throws a `ConfigError` for a text that is no config for this station. Asks the station nothing. */
export function planChange(
    control: ConfigControl,
    proposal: Proposal,
    present: StationConfig,
    choices: Choices = {},
): Plan {
    requireFit(proposal.text, present);
    const merged = mergeOnto(present, proposal.base ?? present, proposal.text, choices);
    const secrets = settleSecrets(control, merged.text, present, proposal.profile);
    const values = parseConfig({ syntax: present.syntax, text: secrets.text });

    const changes = present.values ? changesBetween(present.values, values) : [];
    const problems = newProblemsOf(values, present.values);
    const cutOffs = cutOffsOf(present.values, values, secrets.askedSecrets);
    if (present.savesUnchecked && changes.some(({ before }) => before === undefined)) cutOffs.push('uncheckedKeys');
    const isAsking = secrets.askedSecrets.length > 0;
    const isSettled = problems.length === 0 && merged.clashes.every(({ path }) => choices[nameOf(path)]);
    return {
        ...merged,
        ...secrets,
        proposal,
        present,
        changes,
        problems,
        cutOffs,
        canBeSent: isSettled && (secrets.text !== present.text || isAsking),
        needsRestart: changes.length > 0 || isAsking || !present.values,
    };
}

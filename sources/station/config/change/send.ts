import { isEqual, noop } from 'es-toolkit';
import type { Keyring, StationCore } from '@/station/core';
import { ConfigError, type ConfigControl, type ConfigTable, type StationConfig } from '@/station/model/config';
import { hasFault, isRejection } from '@/station/model/stationError';
import { parseConfig, patchConfig } from '../document';
import { isMask, withoutSecrets, withTypedSecret } from '../document/secrets';
import { nameOf, valueAt } from '../document/values';
import { remember } from '../kept/history';
import type { Shelf } from '../kept/shelf';
import { accessUnder } from './lockout';
import type { Plan } from './plan';

/** What the operator typed for each of a plan's asked secrets, by the name of its key. */
export type TypedSecrets = Readonly<Partial<Record<string, string>>>;

function withTypedSecrets({ text, present, askedSecrets }: Plan, typed: TypedSecrets): string {
    const config = { syntax: present.syntax, text };
    const keys = askedSecrets.map(nameOf).filter((name) => !typed[name] || isMask(typed[name]));
    if (keys.length > 0) throw new ConfigError({ kind: 'strandedMasks', keys });
    const masks = parseConfig(config);
    const edits = askedSecrets.map((path) => ({
        path,
        value: withTypedSecret(path, valueAt(masks, path), typed[nameOf(path)] ?? ''),
    }));
    return patchConfig(config, edits);
}

/** Saves the address and login that the next start will bring, and gives the way to take that back. */
async function expectAccess(
    keyring: Keyring,
    next: ConfigTable,
    present: ConfigTable | null,
): Promise<() => Promise<void>> {
    const earlier = await keyring.readPending();
    const access = accessUnder(next, present, earlier ?? keyring.current());
    await keyring.keepPending(isEqual(access, keyring.current()) ? null : access);
    return () => keyring.keepPending(earlier);
}

/** FlowStation hangs up on some bad values, which looks like a lost link until the config is read again. */
async function explain(
    error: unknown,
    control: ConfigControl,
    sent: StationConfig,
    present: StationConfig,
): Promise<unknown> {
    // A new secret can have the same mask as the old one, so reading proves nothing if that was all.
    const wouldShow = withoutSecrets(sent).text !== withoutSecrets(present).text;
    const after = wouldShow && hasFault(error, 'unreachable', 'gateway') ? await control.read().catch(noop) : undefined;
    return after?.text === present.text ? new ConfigError({ kind: 'hungUp' }) : error;
}

function wasSurelyNotSaved(error: unknown): boolean {
    return error instanceof ConfigError || isRejection(error) || hasFault(error, 'refused', 'offline', 'unsupported');
}

/** Keeps the way back, and the way in, before anything goes out. Gives the config as it was sent. */
export async function sendPlan(
    { driver: { config: control }, keyring }: StationCore,
    history: Shelf,
    plan: Plan,
    typed: TypedSecrets,
): Promise<StationConfig> {
    const { present, proposal } = plan;
    if (!plan.canBeSent) throw new Error('This plan is not ready to be sent');
    const text = withTypedSecrets(plan, typed);
    const sent = { ...present, text, values: parseConfig({ syntax: present.syntax, text }) };

    await remember(history, proposal.reason, present);
    const takeBack = keyring && (await expectAccess(keyring, sent.values, present.values));
    try {
        if (proposal.profile?.isSafeToCopy) await control.activateProfile(proposal.profile.name, present);
        else await control.write(text, present);
        return sent;
    } catch (error) {
        const failure = await explain(error, control, sent, present);
        if (wasSurelyNotSaved(failure)) await takeBack?.().catch(noop);
        throw failure;
    }
}

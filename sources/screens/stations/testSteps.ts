import type { Step } from '@/components/StepLadder';
import { describeError } from '@/hooks/describeError';
import { hasFault } from '@/station/model/stationError';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import type { TestProgress } from './useStationTest';

const { test } = words.stations;

export function wasUnanswered({ found, outcome }: TestProgress): boolean {
    return !found && outcome !== undefined && 'error' in outcome && hasFault(outcome.error, 'unreachable', 'noAnswer');
}

function adviceOn(error: unknown, progress: TestProgress): string {
    const { advice } = test;
    if (wasUnanswered(progress))
        return progress.entry.address.tls ? `${advice.unreachable} ${advice.certificate}` : advice.unreachable;
    const fault = (['notAStation', 'tokenRejected', 'loginRejected'] as const).find((known) => hasFault(error, known));
    return fault ? advice[fault] : describeError(error);
}

export function stepsOf(progress: TestProgress): Step[] {
    const { found, outcome } = progress;
    const reached: Step = { title: test.reached, state: 'done' };
    const signedIn: Step = { title: found?.signIn === 'none' ? test.noSignIn : test.signedIn, state: 'done' };
    const live: Step = { title: test.liveEvents, state: 'waiting' };

    if (!outcome) {
        return [
            { ...reached, state: found ? 'done' : 'running' },
            { ...signedIn, state: found ? 'running' : 'waiting' },
            live,
        ];
    }
    if ('snapshot' in outcome) {
        const { status, radios } = outcome.snapshot;
        const detail = joinParts(status.version && test.version(status.version), test.radios(radios.length));
        return [reached, signedIn, { ...live, state: 'done', detail }];
    }
    if ('missing' in outcome) {
        return [reached, { title: test.signInFailed, state: 'waiting', detail: test.missing[outcome.missing] }, live];
    }

    const failed = (title: string): Step => ({ title, state: 'failed', detail: adviceOn(outcome.error, progress) });
    if (!found) return [failed(test.reachFailed), { ...signedIn, state: 'waiting' }, live];
    if (hasFault(outcome.error, 'feedBlocked', 'silent', 'tooLarge', 'tooManyRadios'))
        return [reached, signedIn, failed(test.liveFailed)];
    return [reached, failed(test.signInFailed), live];
}

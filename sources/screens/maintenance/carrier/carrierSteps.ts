import type { Step } from '@/components/StepLadder';
import type { FollowedRestart } from '@/station/maintenance/restartFollower';
import { words } from '@/text';

const STEPS = ['confirm', 'stop', 'apply', 'reconnect', 'done'] as const;

/** The setting is saved before the station stops, so once it is down only the wait is left. */
const STEP_AT = { asking: 'confirm', stopping: 'stop', down: 'reconnect', back: 'done' } as const;

export function carrierSteps({ stage, outcome }: FollowedRestart): Step[] {
    const reached = STEPS.indexOf(STEP_AT[stage]);

    function stateOf(index: number): Step['state'] {
        if (index < reached || outcome === 'done') return 'done';
        if (index > reached) return 'waiting';
        return outcome ? 'failed' : 'running';
    }

    return STEPS.map((step, index) => ({ title: words.maintenance.carrier.steps[step], state: stateOf(index) }));
}

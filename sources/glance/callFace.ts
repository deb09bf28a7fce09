import { talkgroupNameOf, type StationCore } from '@/station/core';
import { EMERGENCY_PRIORITY, type Call } from '@/station/model/call';
import type { Instant } from '@/station/model/identity';
import { words } from '@/text';
import { formatMoment, formatTalkgroup, joinParts } from '@/text/format';
import { describeRadio } from './describeRadio';
import { linkTo } from './nativeNames';

/** Calls are short, so one that nobody has confirmed for this long has probably ended. */
const TRUSTED_FOR_MS = 2 * 60_000;

/** A followed call in words. The system runs its timer from `startedAt`. */
export interface CallFace {
    /** The talkgroup or peer. */
    title: string;
    speaker: string;
    /** The kind of call or, while the link is down, how old this is. */
    note: string;
    isGroup: boolean;
    isEmergency: boolean;
    link: string;
    startedAt: Instant;
    staleAt: Instant;
    endsAt: Instant;
}

export function callFace(core: StationCore, call: Call, endsAt: Instant): CallFace {
    const { talkgroup, peer, speaker, kind, priority, startedAt } = call;
    const { phase, lastUpdateAt } = core.live.link.getState();
    const unheardSince = phase === 'online' ? null : lastUpdateAt;
    const isEmergency = priority === EMERGENCY_PRIORITY;

    return {
        title: talkgroup ? formatTalkgroup(talkgroup, talkgroupNameOf(core, talkgroup)) : describeRadio(core, peer),
        speaker: words.glance.follow.speaking(describeRadio(core, speaker)),
        note: unheardSince
            ? joinParts(words.glance.asOf(formatMoment(unheardSince)), words.glance.follow.mayHaveEnded)
            : joinParts(words.calls.kinds[kind], isEmergency && words.calls.emergencyPriority),
        isGroup: kind === 'group',
        isEmergency,
        link: linkTo('/calls'),
        // A station's clock can be far ahead, and iOS crashes on a timer that ends before it starts.
        startedAt: Math.min(startedAt, endsAt),
        staleAt: unheardSince ? unheardSince + TRUSTED_FOR_MS : endsAt,
        endsAt,
    };
}

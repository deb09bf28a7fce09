import type { Call } from '@/station/model/call';
import { formatRadio, formatTalkgroup } from '@/text/format';
import { useRadioName } from './useRadioName';
import { useTalkgroupName } from './useTalkgroupName';

/** Names the talkgroup, or else the radio, that a call or a message went to. */
export function useCalledParty({ talkgroup, peer }: Pick<Call, 'talkgroup' | 'peer'>): string {
    const talkgroupName = useTalkgroupName(talkgroup);
    const peerName = useRadioName(peer);
    return talkgroup === null ? formatRadio(peer, peerName) : formatTalkgroup(talkgroup, talkgroupName);
}

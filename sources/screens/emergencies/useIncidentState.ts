import { useIsOnline } from '@/hooks/useIsOnline';
import type { Incident } from '@/station/emergencies/incident';
import { words } from '@/text';

/** The words for where an unacknowledged incident stands. While the link is down, nobody knows that it is active. */
export function useIncidentState({ end }: Incident): string {
    const whileOpen = useIsOnline() ? 'active' : 'unconfirmed';
    return words.emergencies.states[end ? 'ended' : whileOpen];
}

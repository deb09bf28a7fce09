import { useCalledParty } from '@/hooks/useCalledParty';
import { STATION_ISSI } from '@/station/model/traffic';
import { words } from '@/text';

/** "TG 91 Worldwide", "2620001 DL0ALFA" or "Station". */
export function useDestinationLabel({ to, toGroup }: { to: number | null; toGroup: boolean }): string {
    const isStation = to === STATION_ISSI && !toGroup;
    const party = useCalledParty({ talkgroup: toGroup ? to : null, peer: toGroup || isStation ? null : to });
    return isStation ? words.traffic.station : party;
}

import { useRadioName } from '@/hooks/useRadioName';
import { useTalkgroupName } from '@/hooks/useTalkgroupName';
import { STATION_ISSI } from '@/station/model/traffic';
import { words } from '@/text';

/** "TG 91 Worldwide", "2620001 DL0ALFA" or "Station". */
export function useDestinationLabel({ to, toGroup }: { to: number | null; toGroup: boolean }): string {
    const isStation = to === STATION_ISSI && !toGroup;
    const radioName = useRadioName(toGroup || isStation ? null : to);
    const talkgroupName = useTalkgroupName(toGroup ? to : null);
    if (to === null) return words.common.unknown;
    if (isStation) return words.traffic.station;
    return `${toGroup ? words.common.talkgroupNumber(to) : to} ${radioName ?? talkgroupName ?? ''}`.trim();
}

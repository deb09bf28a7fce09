import { useGo } from '@/hooks/useGo';
import type { Issi } from '@/station/model/identity';

/** Gives undefined where the station named no radio. */
export function useOpenRadio(issi: Issi | null): (() => void) | undefined {
    const go = useGo();
    return issi === null ? undefined : () => go.to('Radio', { issi: String(issi) });
}

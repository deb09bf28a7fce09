import type { Heard } from '@/station/model/traffic';

/** Times each call's current transmission, which lasts until the next one begins or the call ends. */
export interface Transmissions<CallKey> {
    begin(call: CallKey, heard: Heard): void;
    end(call: CallKey): void;
    /** Leaves those under way without a duration. */
    forget(): void;
}

export function timeTransmissions<CallKey>(report: (heard: Heard) => void): Transmissions<CallKey> {
    const underWay = new Map<CallKey, { heard: Heard; since: number }>();

    function end(call: CallKey): void {
        const current = underWay.get(call);
        underWay.delete(call);
        if (current) report({ ...current.heard, durationS: Math.round((performance.now() - current.since) / 1000) });
    }

    return {
        begin(call, heard) {
            end(call);
            underWay.set(call, { heard, since: performance.now() });
            report(heard);
        },
        end,
        forget: () => underWay.clear(),
    };
}

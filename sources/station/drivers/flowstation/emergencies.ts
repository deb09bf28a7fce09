import type { Emergency, EmergencyControl } from '@/station/model/emergency';
import type { FlowFrame, FlowWire } from './frames';
import { sendAndConfirm } from './socketCommand';

export function toEmergency({ issi, started_secs_ago }: FlowFrame<'emergency_added'>): Emergency {
    return { issi, at: Date.now() - started_secs_ago * 1000, ref: null, position: null, call: null, end: null };
}

export function createEmergencies(wire: FlowWire): EmergencyControl {
    const { frames, emit } = wire;
    frames.on('emergency_added', (frame) => emit({ type: 'emergency', emergency: toEmergency(frame) }));
    frames.on('emergency_removed', ({ issi }) => {
        emit({ type: 'emergency.ended', issi, end: { at: Date.now(), reason: 'unknown' } });
    });

    return {
        clear: (issi) =>
            sendAndConfirm(
                wire,
                { type: 'emergency_clear', issi },
                { watch: ({ confirm }) => frames.on('emergency_removed', (ended) => ended.issi === issi && confirm()) },
            ),
    };
}

import type { EmergencyControl } from '@/station/model/emergency';
import type { FlowFrame, FlowWire } from '../frames';
import { sendAndConfirm } from '../socketCommand';
import { translateEmergencyFrames } from './liveFeed';
import { emergenciesOf } from './snapshot';

export { emergenciesOf };

/** A snapshot may not betray the station's zone. The first live line does, and what was recovered is dated anew. */
function followClockCorrections(wire: FlowWire): void {
    let unchecked: FlowFrame<'snapshot'> | null = null;
    wire.frames.on('snapshot', (snapshot) => (unchecked = snapshot));
    wire.frames.on('log', () => (unchecked = null));
    wire.clock.onCorrected(() => {
        const ended = unchecked ? emergenciesOf(unchecked, wire).filter(({ end }) => end) : [];
        ended.forEach((emergency) => wire.emit({ type: 'emergency', emergency }));
    });
}

export function createEmergencies(wire: FlowWire): EmergencyControl {
    translateEmergencyFrames(wire);
    followClockCorrections(wire);

    return {
        clear: (issi) =>
            sendAndConfirm(
                wire,
                { type: 'emergency_clear', issi },
                {
                    watch: ({ confirm }) =>
                        wire.frames.on('emergency_removed', (gone) => gone.issi === issi && confirm()),
                },
            ),
    };
}

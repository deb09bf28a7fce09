import type { Call } from '@/station/model/call';
import type { TokenServer } from './tokenServer';

export function serveCalls({ audience, publish, simulator: { calls, events }, stamp }: TokenServer): void {
    const announced = new Set<string>();

    const toWire = ({ caller, peer, speaker, startedAt, ...same }: Call): object => ({
        ...same,
        callerIssi: caller,
        peerIssi: peer,
        speakerIssi: speaker,
        startedAt: stamp(startedAt),
    });

    audience.addToSnapshot(() => ({ calls: [...calls.active.values()].map(toWire) }));

    events.on('call', ({ call }) => {
        publish(announced.has(call.id) ? 'call.update' : 'call.start', toWire(call));
        announced.add(call.id);
    });
    events.on('call.ended', ({ id }) => {
        announced.delete(id);
        publish('call.end', { id });
    });
}

import type { Call } from '@/station/model/call';
import type { TokenFrame, TokenWire } from './frames';

/** Gives null for a call that has ended. */
export function toCall(frame: TokenFrame<'call.start'>, { toPhoneTime }: TokenWire): Call | null {
    const { state, callerIssi, peerIssi, speakerIssi, startedAt, ...same } = frame;
    if (state === 'ended') return null;
    return {
        ...same,
        state,
        caller: callerIssi,
        peer: peerIssi,
        speaker: speakerIssi,
        startedAt: toPhoneTime(startedAt),
    };
}

export function translateCallFrames(wire: TokenWire): void {
    const report = (frame: TokenFrame<'call.start'>): void => {
        const call = toCall(frame, wire);
        wire.emit(call ? { type: 'call', call } : { type: 'call.ended', id: frame.id });
    };
    wire.frames.on('call.start', report);
    wire.frames.on('call.update', report);
    wire.frames.on('call.end', ({ id }) => wire.emit({ type: 'call.ended', id }));
}

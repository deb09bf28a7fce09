import type { StationCore } from '@/station/core';
import type { Instant } from '@/station/model/identity';
import type { Sighting, StationBook } from './stationBook';

const NOTE_EVERY_MS = 60_000;

/** Keeps the station's last-seen state for the picker. */
export function noteSightings({ stationId, live, lifetime }: StationCore, book: StationBook): void {
    const note = (sighting: Sighting): void => book.note(stationId, sighting);
    const seenAt = (at: Instant): Sighting => ({
        lastSeen: { at, version: live.status.getState().version, radios: live.radios.getState()?.size ?? 0 },
    });
    const noteIfOnline = (): void => {
        if (live.link.getState().phase === 'online') note({ ...seenAt(Date.now()), lastState: 'online' });
    };

    live.link.subscribe(({ phase, problem, lastUpdateAt }, before) => {
        if (phase === 'online') return noteIfOnline();
        if (before.phase === 'online' && lastUpdateAt) note(seenAt(lastUpdateAt));
        // A link that the app closed itself says nothing about the station.
        if (problem && problem.fault !== before.problem?.fault) {
            note({ lastState: phase === 'rejected' ? 'rejected' : 'offline' });
        }
    });

    const timer = setInterval(noteIfOnline, NOTE_EVERY_MS);
    lifetime.addEventListener('abort', () => clearInterval(timer));
}

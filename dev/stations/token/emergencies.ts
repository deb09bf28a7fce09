import { DONE, refusal, type TokenServer } from './tokenServer';

interface WireEmergency {
    id: string | null;
    issi: number;
    at: string;
    lat?: number;
    lon?: number;
    state: 'active' | 'cleared';
}

const CLEARED_KEPT = 50;

export function serveEmergencies({ audience, publish, route, simulator, stamp }: TokenServer): void {
    const { emergencies, events, power } = simulator;
    const active = new Map<number, WireEmergency>();
    const cleared: object[] = [];

    audience.addToSnapshot(() => ({ emergencies: [...cleared, ...active.values()] }));

    events.on('emergency', ({ emergency: { issi, ref, at, position } }) => {
        active.set(issi, { id: ref, issi, at: stamp(at), lat: position?.lat, lon: position?.lon, state: 'active' });
        publish('emergency', active.get(issi));
    });
    events.on('emergency.ended', ({ issi, end }) => {
        const ended = { ...active.get(issi), state: 'cleared', clearedAt: stamp(end.at), reason: end.reason };
        active.delete(issi);
        if (cleared.push(ended) > CLEARED_KEPT) cleared.shift();
        publish('emergency', ended);
    });
    power.on('halt', () => active.clear());

    route('POST /emergencies/:id/clear', ({ params }) => {
        const emergency = [...active.values()].find(({ id }) => id === params.id);
        if (!emergency) return refusal(409, 'That emergency is no longer active');
        emergencies.end(emergency.issi, 'cleared');
        return DONE;
    });
}

import { DONE, refusal, type TokenServer } from './tokenServer';

interface WireEmergency {
    id: string;
    issi: number;
    at: string;
    lat?: number;
    lon?: number;
    state: 'active' | 'cleared';
}

export function serveEmergencies({ audience, publish, route, simulator, stamp }: TokenServer): void {
    const { emergencies, events, power } = simulator;
    const active = new Map<number, WireEmergency>();
    let raised = 0;

    audience.addToSnapshot(() => ({ emergencies: [...active.values()] }));

    events.on('emergency', ({ emergency: { issi, at, position } }) => {
        const id = `emergency-${++raised}`;
        active.set(issi, { id, issi, at: stamp(at), lat: position?.lat, lon: position?.lon, state: 'active' });
        publish('emergency', active.get(issi));
    });
    events.on('emergency.ended', ({ issi }) => {
        publish('emergency', { ...active.get(issi), state: 'cleared' });
        active.delete(issi);
    });
    power.on('halt', () => active.clear());

    route('POST /emergencies/:id/clear', ({ params }) => {
        const emergency = [...active.values()].find(({ id }) => id === params.id);
        if (!emergency) return refusal(409, 'That emergency is no longer active');
        emergencies.end(emergency.issi, 'cleared');
        return DONE;
    });
}

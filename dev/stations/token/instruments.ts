import { round } from 'es-toolkit';
import { json } from '../standIn';
import type { TokenServer } from './tokenServer';

export function serveInstruments({ audience, publish, route, simulator: { instruments } }: TokenServer): void {
    route('GET /details', () => json(instruments.details()));

    instruments.onRfDue(() => {
        if (audience.size() === 0) return;
        const { frame, quality } = instruments.measureRf();
        const { merIsDerived, ...figures } = quality;
        publish('rf', {
            ...frame,
            ...figures,
            binsDbfs: frame.binsDbfs.map((dbfs) => round(dbfs, 1)),
            iq: frame.iq.map(([i, q]) => [round(i, 3), round(q, 3)]),
            sdrState: instruments.transmitter.sdrState,
            sdrTempC: instruments.readBoard().sdrTempC,
        });
    });
}

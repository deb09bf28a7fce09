import type { FlowServer } from '../flowServer';
import { serveDetails } from './details';
import { serveSensors } from './sensors';
import { serveSignal } from './signal';

export function serveInstruments(server: FlowServer): void {
    serveSignal(server);
    serveSensors(server);
    serveDetails(server);
}

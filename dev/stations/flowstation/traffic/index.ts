import type { FlowServer } from '../flowServer';
import { serveLastHeard } from './lastHeard';
import { serveLiveSds } from './liveSds';
import { serveSds } from './sds';

export function serveTraffic(server: FlowServer): void {
    serveSds(server);
    serveLastHeard(server);
    serveLiveSds(server);
}

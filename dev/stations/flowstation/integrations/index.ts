import type { FlowServer } from '../flowServer';
import { serveBot } from './bot';
import { servePaging } from './paging';
import { serveSettings } from './settings';
import { serveSip } from './sip';
import { serveWifi } from './wifi';

export function serveIntegrations(server: FlowServer): void {
    for (const servePart of [serveSettings, serveBot, servePaging, serveSip, serveWifi]) servePart(server);
}

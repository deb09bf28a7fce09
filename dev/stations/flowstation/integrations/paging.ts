import { z } from 'zod';
import type { LoggedPage } from '@/station/simulator/integrations/paging';
import { json } from '../../standIn';
import type { FlowServer } from '../flowServer';
import { fieldsOf, jsonComplaint, okOrNot } from './replies';

const names = z.array(z.string()).catch([]);

function toWire({ at, direction, ...page }: LoggedPage): object {
    const way =
        direction === 'out'
            ? { direction: 'tx', id: `api:${at}`, paths: ['dapnet-api'] }
            : { direction: 'rx', id: `rwth:${at}`, paths: [] };
    return { ...page, ...way, priority: null };
}

export function servePaging({ audience, journal, route, simulator }: FlowServer): void {
    const { paging } = simulator.integrations;

    paging.onPage((page) => audience.send({ ...toWire(page), type: 'dapnet_log' }));

    route('GET /api/dapnet-log', () =>
        json(paging.readLog().map((page) => ({ ts: journal.localTime(page.at).slice(0, 19), ...toWire(page) }))),
    );
    route('DELETE /api/dapnet-log', () => okOrNot(paging.clearLog));
    route('POST /api/dapnet/send', (request) => {
        const posted = fieldsOf(request);
        if (!posted) return json({ ok: false, error: `Invalid ${jsonComplaint(request)}` }, 400);
        return okOrNot(() =>
            paging.send({
                text: z.string().trim().catch('').parse(posted.text),
                callsigns: names.parse(posted.callSignNames ?? posted.callsigns),
                groups: names.parse(posted.transmitterGroupNames ?? posted.groups),
                emergency: posted.emergency === true,
            }),
        );
    });
}

import { z } from 'zod';
import { identitySchema } from '@/station/model/identity';
import { isRedundant, type Radio, type Regroup } from '@/station/model/radio';
import { directoryEntry } from '@/station/simulator/fleet';
import { json, type StandInReply } from '../standIn';
import { DONE, refusal, type TokenServer } from './tokenServer';

const newTalkgroup = z.object({ talkgroup: identitySchema, name: z.string().max(15).optional() });

export function serveRadios({ audience, publish, route, simulator, stamp }: TokenServer): void {
    const { events, radios } = simulator;

    const toWire = ({ issi, talkgroups, energySaving }: Radio): object => ({
        issi,
        rssi: radios.signals.get(issi)?.value ?? null,
        tg: talkgroups,
        es: energySaving,
    });

    function regroup(order: Regroup): StandInReply {
        if (isRedundant(order, radios.find(order.issi))) {
            const state = order.action === 'add' ? 'already has' : 'does not have';
            return refusal(409, `Radio ${order.issi} ${state} talkgroup ${order.talkgroup}`);
        }
        radios.regroup(order);
        return DONE;
    }

    audience.addToSnapshot(() => ({
        kickedRadiosReturn: true,
        talkgroups: [...radios.talkgroupNames].map(([id, name]) => ({ id, name })),
        radios: [...radios.registered.values()].map((radio) => ({
            ...toWire(radio),
            registeredAt: radio.registeredAt && stamp(radio.registeredAt),
        })),
    }));

    events.on('radio', ({ radio }) => publish('radio.update', toWire(radio)));
    events.on('radio.signal', ({ issi }) => publish('radio.update', toWire(radios.find(issi))));
    events.on('radio.left', ({ issi }) => publish('radio.remove', { issi }));
    events.on('regroup', ({ progress: { issi, talkgroup, action, name, stage } }) => {
        publish('dgna', { issi, talkgroup, action, name, state: stage });
    });

    route('POST /radios/:issi/kick', ({ params }) => {
        radios.kick(Number(params.issi));
        return DONE;
    });
    route('POST /radios/:issi/talkgroups', ({ params, read }) =>
        regroup({ ...read(newTalkgroup), issi: Number(params.issi), action: 'add' }),
    );
    route('DELETE /radios/:issi/talkgroups/:talkgroup', ({ params }) =>
        regroup({ issi: Number(params.issi), talkgroup: Number(params.talkgroup), action: 'remove' }),
    );
    route('GET /callsigns', ({ query }) => {
        const issis = query.get('issi')?.split(',').map(Number) ?? [];
        return json(Object.fromEntries(issis.map((issi) => [issi, directoryEntry(issi)])));
    });
}

import { z } from 'zod';
import { identitySchema } from '@/station/model/identity';
import { prepareSds } from '@/station/model/sdsText';
import { MAX_SDS_LENGTH, type Heard, type LogLine, type Message } from '@/station/model/traffic';
import { json } from '../standIn';
import { DONE, type TokenServer } from './tokenServer';

const sdsText = z
    .string()
    .refine((text) => prepareSds(text, 'unicode').problem === null, `Text must be 1 to ${MAX_SDS_LENGTH} characters`);

function serveActivity({ audience, publish, simulator: { events, traffic }, stamp }: TokenServer): void {
    const wireLine = (line: LogLine): object => ({ ...line, at: stamp(line.at) });
    const wireHeard = ({ issi, activity, to, toGroup, at, durationS }: Heard): object => ({
        issi,
        kind: activity,
        [toGroup ? 'talkgroup' : 'peerIssi']: to,
        at: stamp(at),
        durationS,
    });

    audience.addToSnapshot(() => ({ heard: traffic.heard().map(wireHeard), log: traffic.logLines().map(wireLine) }));
    events.on('log', ({ line }) => publish('log', wireLine(line)));
    events.on('heard', ({ heard }) => publish('heard', wireHeard(heard)));
}

function serveMessages({ publish, route, simulator: { events, traffic }, stamp }: TokenServer): void {
    const toWire = ({ id, from, to, toGroup, direction, content, text, position, at, status }: Message): object => ({
        id,
        from,
        to,
        toGroup,
        direction,
        kind: content,
        text,
        at: stamp(at),
        status,
        ...position,
    });

    events.on('message', ({ message }) => publish('sds', toWire(message)));
    route('GET /sds', ({ query }) => {
        const { messages, older } = traffic.page(query.get('before') ?? undefined);
        return json({ messages: messages.map(toWire), older });
    });
    route('POST /sds', ({ read }) => {
        const { to, text } = read(z.object({ to: identitySchema, text: sdsText }));
        traffic.send(to, text);
        return DONE;
    });
}

function serveBroadcasts({ route, simulator, stamp }: TokenServer): void {
    const { broadcasts } = simulator.traffic;

    route('GET /broadcasts', () =>
        json({
            broadcasts: broadcasts
                .list()
                .map(({ repeats, createdAt, ...same }) => ({ ...same, createdAt: createdAt && stamp(createdAt) })),
        }),
    );
    route('POST /broadcasts', ({ read }) => {
        broadcasts.add(read(z.object({ talkgroup: identitySchema, text: sdsText })));
        return DONE;
    });
    route('POST /broadcasts/:id/cancel', ({ params }) => {
        broadcasts.cancel(params.id ?? '');
        return DONE;
    });
}

export function serveTraffic(server: TokenServer): void {
    serveActivity(server);
    serveMessages(server);
    serveBroadcasts(server);
}

import { groupBy, mapValues, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { pass, settled } from '../../../test/support/fakeClock';
import { exchangeNamed, inboundFrames } from '../../recordings';
import { createFlowStandIn } from '.';

function boot(options = {}) {
    const standIn = createFlowStandIn({ lively: false, ...options });
    standIn.simulator.power.boot();
    return standIn;
}

const withoutToken = (cookies) => cookies?.map((cookie) => cookie.replace(/[0-9a-f]{64}/, ''));

function essentials({ status, headers, body }) {
    const isPage = headers['content-type']?.startsWith('text/html');
    return {
        status,
        type: headers['content-type'],
        location: headers.location,
        cookies: withoutToken(headers['set-cookie']),
        body: isPage ? null : body.replace(/in \d+s/, ''),
    };
}

async function expectRecordedReplies(standIn, names) {
    for (const { name, request, response } of names.map(exchangeNamed)) {
        const reply = await settled(Promise.resolve(standIn.answer({ ...request, body: request.body ?? '' })));
        expect(essentials(reply), name).toEqual(essentials(response));
    }
}

const fieldsOf = (object) => Object.keys(object).sort().join();
const shapesByType = (frames) =>
    mapValues(
        groupBy(frames, ({ type }) => type),
        (same) => uniq(same.map(fieldsOf)),
    );

describe('the FlowStation stand-in', () => {
    it('answers strangers and logins as recorded', async () => {
        await expectRecordedReplies(boot(), [
            'dashboard page, not logged in',
            'login page',
            'system, not logged in',
            'unknown route, not logged in',
            'HTTP Basic credentials',
            'CORS preflight, credentials set',
            'login: wrong password',
            'login: form body',
            ...[1, 2, 3, 4, 5].map((attempt) => `login: wrong password ${attempt} of 5`),
            'login: locked out, right password',
        ]);
    });

    it('has the recorded routing quirks', async () => {
        await expectRecordedReplies(boot({ login: null }), [
            'login when no credentials are set',
            'unknown route',
            'unknown method',
            'system with a query string',
            'callsigns: first ask, all pending',
            'callsigns: commas percent-encoded',
            'callsigns: no ids',
        ]);
    });

    it('sends only frames whose fields the real station sent too', async () => {
        const standIn = boot({ login: null, lively: true });
        const sent = [];
        const connect = () => standIn.upgrade({ headers: {} })({ send: (text) => sent.push(JSON.parse(text)) });
        const { received } = connect();
        standIn.simulator.emergencies.raise(2620004);
        received('{"type":"dgna","issi":2620004,"gssi":5001}');
        await pass(2000);
        connect();
        received('{"type":"emergency_clear","issi":2620004}');
        received('{"type":"kick","issi":2620009}');
        await pass(120_000);

        const recorded = shapesByType(inboundFrames.map(({ frame }) => frame));
        const ours = shapesByType(sent);
        expect(Object.keys(ours).length).toBeGreaterThan(15);
        for (const [type, shapes] of Object.entries(ours))
            expect(recorded[type], type).toEqual(expect.arrayContaining(shapes));

        const entriesOf = ({ ms, calls, emergencies, log }) => [ms[0], calls[0], emergencies[0], log[0]].map(fieldsOf);
        const busySnapshot = inboundFrames.find(({ conn }) => conn === 3).frame;
        expect(entriesOf(sent.findLast(({ type }) => type === 'snapshot'))).toEqual(entriesOf(busySnapshot));
    });
});

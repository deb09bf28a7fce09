import { expect, it } from 'vitest';
import { exchangeNamed, exchanges } from '../../../recordings';
import { createFlowStandIn } from '..';

// The stand-in's TOML parser words its complaints differently.
const upToParserWords = (body) => body?.replace(/(?<=parse: )(?!missing|Unrecognized).*/i, '');

it('answers the recorded config requests as FlowStation did', async () => {
    const standIn = createFlowStandIn({ lively: false, login: null });
    const { config } = standIn.simulator;
    const first = exchangeNamed('config: before editing');
    config.text = first.response.body.replaceAll('fake…word', 'fake-password').replace('fake…oken', 'fake-page-token');
    config.profiles.clear();

    const recorded = exchanges.slice(
        exchanges.indexOf(first),
        exchanges.indexOf(exchangeNamed('configs/activate')) + 1,
    );
    expect(recorded.length).toBeGreaterThan(15);
    for (const { name, request, response } of recorded) {
        const reply = await standIn.answer({ ...request, body: request.body ?? '' });
        expect([name, reply?.status ?? null, reply?.headers['content-type'], upToParserWords(reply?.body)]).toEqual([
            name,
            response.status,
            response.headers['content-type'],
            upToParserWords(response.body),
        ]);
    }
});

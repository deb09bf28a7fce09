import { expect, it } from 'vitest';
import { carrierSchema } from './carrierFields';
import { carrierSteps } from './carrierSteps';

const parse = (number, sampleRateHz = '600000') => carrierSchema(1521, true).safeParse({ number, sampleRateHz });

it('reads numbers as people type them', () => {
    expect(parse(' 1522 ', '1,000,000').data).toEqual({ number: 1522, sampleRateHz: 1_000_000 });
    expect(carrierSchema(1521, false).parse({ number: '0', sampleRateHz: '' })).toEqual({ number: 0 });
});

it.each([
    ['', undefined, /0 to 3999/],
    ['4000', undefined, /0 to 3999/],
    ['15.2', undefined, /0 to 3999/],
    ['1521', undefined, /main carrier/],
    ['1522', '600', /in Hz/],
    ['1522', '600001', /multiple of 2000/],
])('says what is wrong with carrier %j at %j', (number, rate, message) => {
    expect(parse(number, rate).error.issues[0].message).toMatch(message);
});

it.each([
    ['asking', null, 'running waiting waiting waiting waiting'],
    ['stopping', null, 'done running waiting waiting waiting'],
    ['down', null, 'done done done running waiting'],
    ['down', 'timedOut', 'done done done failed waiting'],
    ['back', 'notApplied', 'done done done done failed'],
    ['back', 'done', 'done done done done done'],
])('shows the steps at %s with outcome %s', (stage, outcome, states) => {
    expect(carrierSteps({ stage, outcome }).map(({ state }) => state)).toEqual(states.split(' '));
});

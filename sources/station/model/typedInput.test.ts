import { describe, expect, it } from 'vitest';
import { parseIdentity } from './identity';
import { prepareSds } from './sdsText';

describe('parseIdentity', () => {
    it.each([' 2620001\n', '262 0001', '262-0001', '2,620,001', '2.620.001', '02620001', '２６２０００１'])(
        'reads %j',
        (typed) => {
            expect(parseIdentity(typed)).toBe(2620001);
        },
    );

    it.each(['', '0', '16777216', '-5', '9.5', '1e3', '0x10', '91,92', 'abc'])('refuses %j', (typed) => {
        expect(parseIdentity(typed)).toBeNull();
    });
});

describe('prepareSds', () => {
    it.each([
        [' \n ', 'empty'],
        ['x'.repeat(140), null],
        ['📻'.repeat(140), null],
        ['x'.repeat(141), 'tooLong'],
    ])('judges length by characters (case %#)', (typed, problem) => {
        expect(prepareSds(typed, 'unicode').problem).toBe(problem);
    });

    it('makes keyboard punctuation plain, and joins accents, for a Latin-1 station', () => {
        expect(prepareSds('“Gera\u0308t” – it’s on…\r\nok', 'latin1')).toMatchObject({
            text: '"Gerät" - it\'s on...\nok',
            problem: null,
        });
    });

    it('names each character that Latin-1 lacks, once', () => {
        expect(prepareSds('5 € 📻 €', 'latin1')).toMatchObject({ problem: 'unsupported', unsupported: ['€', '📻'] });
        expect(prepareSds('5 € “ok”', 'unicode')).toMatchObject({ problem: null, text: '5 € “ok”' });
    });
});

import { expect, test } from 'vitest';
import { filterLines, messageMatcher } from './filters';

const message = { from: 2620001, to: 91, direction: 'in', text: "Das Gerät isn't (yet) ready" };

test.each([
    [{ query: ' READY  gerat ' }, true],
    [{ query: 'isn’t (yet' }, true],
    [{ query: 'ready steady' }, false],
    [{ issi: '262 0001' }, true],
    [{ issi: '2,620,001' }, true],
    [{ issi: '91' }, true],
    [{ issi: '0001' }, false],
    [{ direction: 'in' }, true],
    [{ direction: 'out' }, false],
])('the message filter %j matches: %s', (filter, isMatch) => {
    expect(messageMatcher({ query: '', issi: '', direction: 'all', ...filter })(message)).toBe(isMatch);
});

test('the log filter keeps a level and those above it, and searches sources too', () => {
    const lines = ['debug', 'info', 'warn', 'error'].map((level) => ({ level, source: 'MM', text: level }));
    expect(filterLines(lines, { level: 'warn', query: '' })).toEqual(lines.slice(2));
    expect(filterLines(lines, { level: 'debug', query: 'mm: INFO' })).toEqual([lines[1]]);
});

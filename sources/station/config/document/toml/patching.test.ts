import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { parseConfig, patchConfig } from '..';
import { editsOf, toml } from '../../../../../test/support/configs';

const patched = (text, values) => patchConfig(toml(text), editsOf(values));

const CASES = [
    ['a whole-valued float', 'a = 30.0 # dB\n', { a: 42 }, 'a = 42.0 # dB\n'],
    ['hex and digit groups', 'a=0x10\nb = 1_000', { a: 17, b: 2000 }, 'a=0x11\nb = 2_000'],
    ['single quotes', "a = 'x # y' # z\n", { a: 'C:\\w' }, "a = 'C:\\w' # z\n"],
    [
        'a 64-bit chat id',
        'a = [-1001234567890123456]\n',
        { a: [-1001234567890123456n, 7] },
        'a = [-1001234567890123456, 7]\n',
    ],
    [
        'dotted and quoted keys',
        '[t]\n  a . "b.c" = 1\nz = 1\n',
        { 't.a.d': 2 },
        '[t]\n  a . "b.c" = 1\n  a.d = 2\nz = 1\n',
    ],
    ['the last dotted key', 'a.b = 1 # one\n', { 'a.b': undefined }, '# one\n\n[a]\n'],
    ['an inline table', 't = { a = 1, b = 2 } # c\n', { 't.a': undefined, 't.b': 3 }, 't = { b = 3 } # c\n'],
    [
        'a list in an inline table',
        't = {a=[\n  1, # van\n]}',
        { 't.a': [2], 't.u.b': 1 },
        't = {a=[\n  2,\n  # van\n], u = {b = 1}}',
    ],
    ['a table that is only implied', '[t.u]\na = 1\n', { 't.b': 2, 't.c': 3 }, '[t.u]\na = 1\n\n[t]\nb = 2\nc = 3\n'],
    ['a commented-out table below', '[t]\na = 1\n\n# [u]\n', { 't.b': 2 }, '[t]\na = 1\nb = 2\n\n# [u]\n'],
    [
        'a header inside a string',
        'a = """\n[t]\nb = 1"""\n[t]\nb = 1\n',
        { 't.b': 2 },
        'a = """\n[t]\nb = 1"""\n[t]\nb = 2\n',
    ],
    ['no line end after the last comment', '[t]\na = 1 # c', { 't.b': 2, z: 1 }, 'z = 1\n[t]\na = 1 # c\nb = 2'],
    ['an empty list', 'a = []\nb = [ 1, 2 ]\n', { a: [1, 2], b: [2] }, 'a = [1, 2]\nb = [ 2 ]\n'],
    [
        'one radio swapped for another',
        'a = [ # club\n  3, # van\n  # lent\n  2, # base\n  1 # handheld\n]\n',
        { a: [1, 3, 4] },
        'a = [ # club\n  # lent\n  # base\n  1, # handheld\n  3, # van\n  4\n]\n',
    ],
    ['an emptied list', 'a = [\n  1, # van\n]\n', { a: [] }, 'a = [\n  # van\n]\n'],
    [
        'an edited range',
        'a = [\n  [0, 90], # local\n]\n',
        {
            a: [
                [0, 99],
                [100, 200],
            ],
        },
        'a = [\n  [0, 99], # local\n  [100, 200],\n]\n',
    ],
    [
        'one neighbour swapped for another',
        '[[n]]\nid = 1 # valley\n[[n]]\nid = 2 # hill\n[t]\n',
        { n: [{ id: 2 }, { id: 3 }] },
        '# valley\n[[n]]\nid = 2 # hill\n\n[[n]]\nid = 3\n[t]\n',
    ],
    [
        'a table and then a key added to a neighbour',
        '[[n]]\nid = 1\n',
        { n: [{ id: 1, t: {}, mcc: 2 }] },
        '[[n]]\nid = 1\nmcc = 2\n\n[n.t]\n',
    ],
] as const;

it.each(CASES)('patches %s, with either line end', (_, text, values, expected) => {
    expect(patched(text, values)).toBe(expected);
    expect(patched(text.replaceAll('\n', '\r\n'), values)).toBe(expected.replaceAll('\n', '\r\n'));
});

it('replaces half of the longest whitelist, and leaves each radio its own comment', () => {
    const row = (issi) => `    ${issi}, # radio ${issi}\n`;
    const list = range(2, 10_002, 2);
    const text = patched(`list = [\n${range(1, 5001).map(row).join('')}]\n`, { list });

    expect(parseConfig(toml(text)).list).toEqual(list);
    expect(text.match(/ (\d+), # radio \1\n/g)).toHaveLength(2500);
    expect(text.match(/^ +# radio/gm)).toHaveLength(2500);
});

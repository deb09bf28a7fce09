import { attempt, identity, memoize, range } from 'es-toolkit';
import fc from 'fast-check';

const NUMBERS = [0, -1, 0.5, 15, 1e-320, 2 ** 24, 2 ** 32, 2 ** 53 - 1, -(2 ** 53 - 1), 1e21, 1.7e308, -1.7e308];
const WORDS = ['', ' ', 'constructor', '__proto__', '\u0000\n', '\ud800', '📻\u202e', '%', '$&(', 'x'.repeat(5000)];
const TIMES = [
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-31 25:61:61',
    '0000-01-01 00:00:00',
    '24:00',
];
const STRANGERS = [undefined, null, true, '7', 7, [], [null], {}, { toString: 0 }];

const replacements = (values) => values.map((value) => () => value);
const replacingDigits = (digits) => (text) => text.replace(/\d+/g, digits);

const CHANGES = {
    number: [...replacements(NUMBERS), (number) => -number, (number) => number + 1],
    string: [
        ...replacements([...WORDS, ...TIMES]),
        ...['0', '99', '9'.repeat(20), '9'.repeat(400)].map(replacingDigits),
        (text) => text.slice(0, text.length / 2),
    ],
    boolean: [(flag) => !flag],
    object: [(value) => (Array.isArray(value) ? [...value, ...value] : value), ...replacements([...NUMBERS, []])],
};

const choose = (items, number) => items[number % items.length];
const nameOf = (key) => (/^\d+$/.test(key) ? 'entry' : key);

/** The names of a JSON text's fields, at any depth. Other text has none. */
export const fieldsOf = memoize((text) => {
    const names = new Set();
    attempt(() => JSON.parse(text, (key) => key === 'type' || names.add(nameOf(key))));
    return [...names];
});

/** Most changes keep a field's type, so that they get past the schemas. */
function pickChange(roll) {
    const [way, keepsType, isEverywhere] = [roll(), roll() % 4 > 0, roll() % 3 > 0];
    const change = (value) => (keepsType ? choose(CHANGES[typeof value], way)(value) : choose(STRANGERS, way));
    return (value) => (isEverywhere || roll() % 2 === 0 ? change(value) : value);
}

/** Changes up to three fields of a JSON text, or any text as a whole. */
export function mutateText(text, roll) {
    const fields = fieldsOf(text);
    if (fields.length === 0 || roll() % 20 === 0) return choose(CHANGES.string, roll())(text);
    const changes = new Map(range(1 + (roll() % 3)).map(() => [choose(fields, roll()), pickChange(roll)]));
    return JSON.stringify(JSON.parse(text, (key, value) => (changes.get(nameOf(key)) ?? identity)(value)) ?? null);
}

export function mutateReply(reply, roll) {
    const status = roll() % 12 === 0 ? choose([204, 400, 403, 404, 409, 500], roll()) : reply?.status;
    return reply && { ...reply, status, body: mutateText(reply.body, roll) };
}

/** A function that gives a new random number at each call. */
export const dice = fc
    .infiniteStream(fc.noBias(fc.nat()), { noHistory: true })
    .map((numbers) => () => numbers.next().value);

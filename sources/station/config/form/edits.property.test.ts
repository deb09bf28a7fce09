import fc from 'fast-check';
import { set, unset } from 'es-toolkit/compat';
import { expect, it } from 'vitest';
import { onStation, STAND_IN_TOML, toml } from '../../../../test/support/configs';
import { parseConfig } from '../document';
import { keySpecsIn, tableSpecAt } from '../rules/catalogue';
import { isTuningKey } from '../rules/frequencies';
import { createDraft } from './draft';
import { layoutOf, newTable, tablesIn } from './outline';

const CONFIG = `${STAND_IN_TOML}
# Next door
[[cell_info.neighbor_cells_ca]]
cell_identifier_ca = 1 # the valley

# Further off
[[cell_info.neighbor_cells_ca]]
cell_identifier_ca = 2

[security]
issi_whitelist = [
    2620001, # handheld
    # lent out
    2620002,
]
`;

const identity = fc.integer({ min: 1, max: 16_777_215 });
const phrase = fc.string({ unit: fc.constantFrom(...'ab "\'\\=[]{},ü€😀'), maxLength: 8 });
const anyOfEachType = fc.record({
    string: phrase,
    boolean: fc.boolean(),
    integer: fc.integer(),
    float: fc.integer().map((thousandths) => thousandths / 1000),
    'string[]': fc.array(phrase, { maxLength: 3 }),
    'integer[]': fc.array(identity, { maxLength: 4 }),
    'ric[]': fc.array(identity, { maxLength: 3 }),
    '[integer,integer][]': fc.array(fc.tuple(identity, identity), { maxLength: 3 }),
    'map<ric,integer>': fc.dictionary(identity.map(String), identity, { maxKeys: 2 }),
});
const step = fc.record({
    action: fc.constantFrom('set', 'set', 'change', 'change', 'remove', 'addTable', 'removeTable'),
    table: fc.nat(),
    key: fc.nat(),
    values: anyOfEachType,
});

const pick = (items, at) => items[at % items.length];

/** One of the things that the form offers in its present state. */
function editFor(values, { action, table, key, values: byType }) {
    const { present, absent } = tablesIn(values, []);
    const layouts = ['', ...present, ...absent].map((section) => layoutOf(values, section));
    const tables = layouts.flatMap((layout) => layout.tables);
    if (action === 'removeTable')
        return {
            path: pick(
                tables.filter((path) => !tableSpecAt(path).required),
                table,
            ),
        };
    if (action === 'addTable') {
        const path = pick(
            layouts.flatMap((layout) => layout.addable),
            table,
        );
        return { path, value: newTable(path) };
    }

    const at = pick(tables, table);
    const inUse = at.reduce((parent, name) => parent[name], values);
    const specs = keySpecsIn(at).filter(
        (spec) => !isTuningKey([...at, spec.key]) && (action === 'set' || spec.key in inUse),
    );
    const spec = pick(action === 'remove' ? specs.filter(({ required }) => !required) : specs, key);
    return {
        path: spec && [...at, spec.key.replace('*', 'pga')],
        value: action === 'remove' ? undefined : byType[spec?.type],
    };
}

function applyTo(model, { path, value }) {
    if (value !== undefined) return set(model, path, structuredClone(value));
    const parent = path.slice(0, -1).reduce((table, name) => table[name], model);
    if (!Array.isArray(parent)) return unset(model, path);
    return parent.length > 1 ? parent.splice(path.at(-1), 1) : unset(model, path.slice(0, -1));
}

const plain = (values) => JSON.parse(JSON.stringify(values));
const commentsIn = (text) => text.match(/#[^\r\n]*/g).sort();

it.each([
    ['LF', CONFIG],
    ['CRLF', CONFIG.replaceAll('\n', '\r\n')],
])(
    'any sequence of form edits changes only those keys and keeps every comment (%s)',
    (_, original) => {
        const property = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
            const draft = createDraft(onStation(original));
            const model = plain(draft.getState().form.values);
            const touched = new Set();
            for (const chosen of steps) {
                const edit = editFor(draft.getState().form.values, chosen);
                if (!edit.path) continue;
                draft.set(edit.path, edit.value);
                applyTo(model, edit);
                touched.add(edit.path[0]);
            }

            const text = draft.toText();
            expect(plain(parseConfig(toml(text)))).toEqual(model);
            expect(commentsIn(text)).toEqual(commentsIn(original));
            expect(/(?<!\r)\n/.test(text)).toBe(!original.includes('\r'));
            for (const [table, name] of original.matchAll(/^\[+(\w+).*(\r?\n.+)*/gm)) {
                if (!touched.has(name)) expect(text).toContain(table);
            }
        });
        fc.assert(property, { seed: 1521, numRuns: 100 });
    },
    60_000,
);
